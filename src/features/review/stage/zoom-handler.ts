import type { Point } from '@/core/geometry/types';

export type ZoomHandler = (factor: number, focus: Point) => void;
