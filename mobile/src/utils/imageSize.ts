export interface Size {
  width: number;
  height: number;
}

/** Scales `size` up or down to the largest one of the same proportions inside `bounds`. */
export function fitInside({ width = 1, height = 1 }: Partial<Size>, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Never enlarges. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  return fitInside(size, { width: Math.min(size.width, maxEdge), height: Math.min(size.height, maxEdge) });
}
