/** Moves the entity with `id` to `targetIndex`, clamped to the list. Returns null for no change. */
export function moveEntity<Entity extends { id: string }>(
  entities: readonly Entity[],
  id: string,
  targetIndex: number,
): Entity[] | null {
  const sourceIndex = entities.findIndex((entity) => entity.id === id);
  const clampedIndex = Math.max(0, Math.min(targetIndex, entities.length - 1));
  if (sourceIndex < 0 || sourceIndex === clampedIndex) return null;
  const reordered = [...entities];
  const movedEntities = reordered.splice(sourceIndex, 1);
  reordered.splice(clampedIndex, 0, ...movedEntities);
  return reordered;
}
