const ARC_SEGMENT_COUNT = 64;

/** Returns points along a circular arc of at most 180 degrees, as SVG's A command draws it. */
function flattenArc([startX, startY], [radius, , , , sweepFlag, endX, endY]) {
  const direction = sweepFlag === 1 ? 1 : -1;
  const chordLength = Math.hypot(endX - startX, endY - startY);
  const halfAngle = Math.asin(Math.min(1, chordLength / (2 * radius)));
  const centerOffset = (direction * radius * Math.cos(halfAngle)) / chordLength;
  const centerX = (startX + endX) / 2 - (endY - startY) * centerOffset;
  const centerY = (startY + endY) / 2 + (endX - startX) * centerOffset;
  const startAngle = Math.atan2(startY - centerY, startX - centerX);

  return Array.from({ length: ARC_SEGMENT_COUNT }, (_, index) => {
    const angle = startAngle + (direction * 2 * halfAngle * (index + 1)) / ARC_SEGMENT_COUNT;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

/** Converts a closed path of absolute M, L, H, V and A commands to a list of straight edges. */
export function convertPathToPolygon(path) {
  const vertices = [];
  for (const [, command, argumentText] of path.matchAll(/([MLHVA])([^A-Z]+)/g)) {
    const values = argumentText.split(' ').map(Number);
    const current = vertices.at(-1);
    if (command === 'H') vertices.push([values[0], current[1]]);
    else if (command === 'V') vertices.push([current[0], values[0]]);
    else if (command === 'A') vertices.push(...flattenArc(current, values));
    else vertices.push(values);
  }
  const points = vertices.map(([x, y]) => ({ x, y }));
  return points.map((end, index) => ({ start: points.at(index - 1), end }));
}

/** Uses the even-odd rule, with a ray from the point to the right. */
export function isPointInPolygon([x, y], edges) {
  const crossedEdges = edges.filter(({ start, end }) => {
    const spansY = start.y > y !== end.y > y;
    return spansY && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  });
  return crossedEdges.length % 2 === 1;
}
