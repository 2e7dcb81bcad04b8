import { getMean } from '../../math';
import { getEmbeddingDistance, MAX_DISTANCE } from './match-person';

const NEIGHBOR_COUNT = 3;
/** A face this near the references is certain by itself, and can join them as an example. */
const MAX_EXAMPLE_DISTANCE = 0.295;
const MAX_NEIGHBORHOOD_DISTANCE = 0.32;
/** Bounds the work for each face. Faces arrive by date, so the latest ones are the most alike. */
const MAX_COMPARISON_COUNT = 200;

export interface FaceIdentity {
  readonly embedding: Float32Array;
  /** Distance to the subject's references. */
  readonly subjectDistance: number;
}

interface FaceNode extends FaceIdentity {
  neighbors: { node: FaceNode; distance: number }[];
  /** Mean distance to the references and the examples. */
  expandedDistance: number;
}

function addNeighbor(node: FaceNode, neighbor: FaceNode, distance: number): void {
  node.neighbors = [...node.neighbors, { node: neighbor, distance }]
    .sort((first, second) => first.distance - second.distance)
    .slice(0, NEIGHBOR_COUNT);
}

function isCertain({ subjectDistance, expandedDistance, neighbors }: FaceNode): boolean {
  if (subjectDistance <= MAX_EXAMPLE_DISTANCE) return true;
  const distances = [expandedDistance, ...neighbors.map(({ node }) => node.expandedDistance)];
  return getMean(distances) <= MAX_NEIGHBORHOOD_DISTANCE;
}

/**
 * Re-ranks search results by query expansion and nearest neighbours. One photo of a sibling can be
 * near the subject, but the photos most like it are the sibling's other ones, which are not.
 * The returned function adds a face, and returns the certainty of every face so far, in order.
 */
export function createFaceReranker(): (face: FaceIdentity) => boolean[] {
  const nodes: FaceNode[] = [];
  let examples: FaceNode[] = [];

  function updateExpandedDistance(node: FaceNode): void {
    const distances = examples
      .filter((example) => example !== node)
      .map(({ embedding }) => getEmbeddingDistance(embedding, node.embedding));
    node.expandedDistance = getMean([node.subjectDistance, ...distances]);
  }

  return (face) => {
    const node: FaceNode = { ...face, neighbors: [], expandedDistance: face.subjectDistance };
    for (const other of nodes.slice(-MAX_COMPARISON_COUNT)) {
      const distance = getEmbeddingDistance(node.embedding, other.embedding);
      if (distance > MAX_DISTANCE) continue;
      addNeighbor(node, other, distance);
      addNeighbor(other, node, distance);
    }
    nodes.push(node);
    examples = [...examples, node]
      .filter(({ subjectDistance }) => subjectDistance <= MAX_EXAMPLE_DISTANCE)
      .sort((first, second) => first.subjectDistance - second.subjectDistance)
      .slice(0, NEIGHBOR_COUNT);
    (examples.includes(node) ? nodes : [node]).forEach(updateExpandedDistance);
    return nodes.map(isCertain);
  };
}
