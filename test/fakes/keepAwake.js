export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  };
}
