import type { DisplayRect } from '@/core/pdf/page-geometry';

/** Returns the style that positions `rect`, multiplied by `scale`, in its parent. */
export function getOverlayFrame({ x, y, width, height }: DisplayRect, scale: number) {
  'worklet';
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
