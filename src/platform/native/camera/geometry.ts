import {SCAN_REGIONS, type ScanMode} from '../../camera';

export interface Size {
  width: number;
  height: number;
}

interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Returns the scan region in whole units of `viewSize`. */
export function calculateScanRectangle(viewSize: Size, scanMode: ScanMode): Rectangle {
  const {widthFraction, aspectRatio} = SCAN_REGIONS[scanMode];
  const width = Math.round(Math.min(viewSize.width, viewSize.height) * widthFraction);
  const height = Math.round(width / aspectRatio);
  return {
    x: Math.round((viewSize.width - width) / 2),
    y: Math.round((viewSize.height - height) / 2),
    width,
    height,
  };
}

/** Scales a size down, never up, so that neither side exceeds `maxSideLength`. */
export function limitSize({width, height}: Size, maxSideLength: number): Size {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

/** Of the codes centred inside `region`, returns the one nearest to its horizontal centre line. */
export function findCentralCode<Code extends {boundingBox: Rectangle}>(
  codes: Code[],
  region: Rectangle,
): Code | undefined {
  return codes
    .map(code => {
      const {x, y, width, height} = code.boundingBox;
      return {
        code,
        offsetX: Math.abs(x + width / 2 - (region.x + region.width / 2)),
        offsetY: Math.abs(y + height / 2 - (region.y + region.height / 2)),
      };
    })
    .filter(({offsetX, offsetY}) => offsetX <= region.width / 2 && offsetY <= region.height / 2)
    .sort((first, second) => first.offsetY - second.offsetY)[0]?.code;
}
