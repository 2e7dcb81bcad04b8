import { clampNumber } from '../math';
import { type Project, SUBJECT_SIZE_RANGE } from './schema';

/** Moves the subject, and its motion path with it, as far as all their points stay in 0..1. */
export function moveSubject(project: Project, centerX: number, centerY: number): Project {
  const { framing, motionPath } = project;
  const points = [{ x: framing.centerX, y: framing.centerY }, ...motionPath];
  const createTranslation = (axis: 'x' | 'y', offset: number) => {
    const values = points.map((point) => point[axis]);
    const limitedOffset = clampNumber(offset, -Math.min(...values), 1 - Math.max(...values));
    return (value: number): number => clampNumber(value + limitedOffset, 0, 1);
  };
  const translateX = createTranslation('x', centerX - framing.centerX);
  const translateY = createTranslation('y', centerY - framing.centerY);
  return {
    ...project,
    framing: {
      ...framing,
      centerX: translateX(framing.centerX),
      centerY: translateY(framing.centerY),
    },
    motionPath: motionPath.map(({ x, y }) => ({ x: translateX(x), y: translateY(y) })),
  };
}

/** A `size` of null selects the automatic size. */
export function resizeSubject(project: Project, size: number | null): Project {
  const subjectSize =
    size === null ? null : clampNumber(size, SUBJECT_SIZE_RANGE.min, SUBJECT_SIZE_RANGE.max);
  if (subjectSize === project.framing.subjectSize) return project;
  return { ...project, framing: { ...project.framing, subjectSize } };
}
