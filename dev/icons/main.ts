import {writeFileSync} from 'node:fs';
import initializeCanvasKit, {type CanvasKit} from 'canvaskit-wasm/bin/full/canvaskit';
import {PNG} from 'pngjs';

/** An adaptive icon has 108 units a side. A launcher shows the central 72, cut to its own shape. */
const VIEWPORT_UNITS = 108;
const VISIBLE_UNITS = 72;
const BOLT_PATH = 'M59,32 L39,58 H52 L49,76 L69,50 H56 Z';
const BOLT_STROKE_WIDTH = 2.5;
const BACKGROUND_COLOR = '#4F46E5';

const APP_ICON_PIXELS = 1024;
const LAUNCH_ICON_POINTS = 240;
const IOS_ASSET_DIRECTORY = 'ios/Torit/Images.xcassets';

const ANDROID_FOREGROUND_XML = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${VIEWPORT_UNITS}dp"
    android:height="${VIEWPORT_UNITS}dp"
    android:viewportWidth="${VIEWPORT_UNITS}"
    android:viewportHeight="${VIEWPORT_UNITS}">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="${BOLT_PATH}"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="${BOLT_STROKE_WIDTH}" />
</vector>
`;

interface IconOptions {
  sidePixels: number;
  visibleUnits: number;
  backgroundColor: string;
}

function renderIcon(
  canvasKit: CanvasKit,
  {sidePixels, visibleUnits, backgroundColor}: IconOptions,
): PNG {
  const canvas = canvasKit.MakeCanvas(sidePixels, sidePixels);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`Cannot create a canvas with sidePixels ${sidePixels}`);
  }
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, sidePixels, sidePixels);

  const offsetUnits = (visibleUnits - VIEWPORT_UNITS) / 2;
  context.scale(sidePixels / visibleUnits, sidePixels / visibleUnits);
  context.translate(offsetUnits, offsetUnits);
  context.fillStyle = 'white';
  context.strokeStyle = 'white';
  context.lineJoin = 'round';
  context.lineWidth = BOLT_STROKE_WIDTH;
  const bolt = canvas.makePath2D(BOLT_PATH);
  context.fill(bolt);
  context.stroke(bolt);

  const png = new PNG({width: sidePixels, height: sidePixels});
  png.data.set(context.getImageData(0, 0, sidePixels, sidePixels).data);
  canvas.dispose();
  return png;
}

async function writeIcons(): Promise<void> {
  writeFileSync(
    'android/app/src/main/res/drawable/ic_launcher_foreground.xml',
    ANDROID_FOREGROUND_XML,
  );

  const canvasKit = await initializeCanvasKit();
  const appIcon = renderIcon(canvasKit, {
    sidePixels: APP_ICON_PIXELS,
    visibleUnits: VISIBLE_UNITS,
    backgroundColor: BACKGROUND_COLOR,
  });
  // The App Store rejects an icon with an alpha channel. PNG colour type 2 is RGB.
  writeFileSync(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(appIcon, {colorType: 2}),
  );

  for (const scale of [2, 3]) {
    const launchIcon = renderIcon(canvasKit, {
      sidePixels: LAUNCH_ICON_POINTS * scale,
      visibleUnits: VIEWPORT_UNITS,
      backgroundColor: 'transparent',
    });
    writeFileSync(
      `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      PNG.sync.write(launchIcon),
    );
  }
}

void writeIcons();
