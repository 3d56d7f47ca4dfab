import type {SkCanvas, SkParagraph} from '@shopify/react-native-skia';
import type {SlipBlock} from './slip';
import {STROKE_WIDTH_DOTS, type SlipGraphics} from './slipGraphics';

export const DIVIDER_HEIGHT_DOTS = 16;
export const COLUMN_GAP_DOTS = 12;
/** Both outside and inside the frame of a mark. */
export const MARK_SPACING_DOTS = 5;

export interface BlockLayout {
  heightDots: number;
  /** The caller disposes of these after the last `drawBlock`. */
  paragraphs: SkParagraph[];
  drawBlock(canvas: SkCanvas, topDots: number): void;
}

/** Wraps `paragraph` at `widthDots` and returns its height in whole dots. */
function wrapParagraph(paragraph: SkParagraph, widthDots: number): number {
  paragraph.layout(widthDots);
  return Math.ceil(paragraph.getHeight());
}

function layOutText(paragraph: SkParagraph, widthDots: number): BlockLayout {
  return {
    heightDots: wrapParagraph(paragraph, widthDots),
    paragraphs: [paragraph],
    drawBlock: (canvas, topDots) => paragraph.paint(canvas, 0, topDots),
  };
}

function layOutRow(label: SkParagraph, value: SkParagraph, widthDots: number): BlockLayout {
  const labelHeight = wrapParagraph(label, widthDots);
  const valueHeight = wrapParagraph(value, widthDots);
  const isStacked =
    label.getMaxIntrinsicWidth() + COLUMN_GAP_DOTS + value.getMaxIntrinsicWidth() > widthDots;
  const heightDots = isStacked ? labelHeight + valueHeight : Math.max(labelHeight, valueHeight);
  return {
    heightDots,
    paragraphs: [label, value],
    drawBlock(canvas, topDots) {
      label.paint(canvas, 0, topDots);
      value.paint(canvas, 0, topDots + heightDots - valueHeight);
    },
  };
}

function layOutMark(graphics: SlipGraphics, text: string, widthDots: number): BlockLayout {
  const paragraph = graphics.createParagraph(text, 'strong', 'center');
  const textInset = 2 * MARK_SPACING_DOTS;
  const heightDots = wrapParagraph(paragraph, widthDots - 2 * textInset) + 2 * textInset;
  return {
    heightDots,
    paragraphs: [paragraph],
    drawBlock(canvas, topDots) {
      const frame = {
        x: STROKE_WIDTH_DOTS / 2,
        y: topDots + MARK_SPACING_DOTS,
        width: widthDots - STROKE_WIDTH_DOTS,
        height: heightDots - 2 * MARK_SPACING_DOTS,
      };
      canvas.drawRect(frame, graphics.framePaint);
      paragraph.paint(canvas, textInset, topDots + textInset);
    },
  };
}

function layOutDivider({dividerPaint}: SlipGraphics, widthDots: number): BlockLayout {
  return {
    heightDots: DIVIDER_HEIGHT_DOTS,
    paragraphs: [],
    drawBlock(canvas, topDots) {
      const centerDots = topDots + DIVIDER_HEIGHT_DOTS / 2;
      canvas.drawLine(0, centerDots, widthDots, centerDots, dividerPaint);
    },
  };
}

export function layOutBlock(
  graphics: SlipGraphics,
  block: SlipBlock,
  widthDots: number,
): BlockLayout {
  const {createParagraph} = graphics;
  switch (block.type) {
    case 'text':
      return layOutText(createParagraph(block.text, block.style, block.alignment), widthDots);
    case 'row':
      return layOutRow(
        createParagraph(block.label, block.style, 'left'),
        createParagraph(block.value, block.style, 'right'),
        widthDots,
      );
    case 'mark':
      return layOutMark(graphics, block.text, widthDots);
    case 'divider':
      return layOutDivider(graphics, widthDots);
  }
}
