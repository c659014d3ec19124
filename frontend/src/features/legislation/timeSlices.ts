const SLICE_DURATION_MS = 12;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visit` for each item and yields between time slices, so that a long text does not block touches. */
export async function forEachInSlices<Item>(items: Item[], visit: (item: Item, index: number) => void): Promise<void> {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index] as Item, index);
    if (Date.now() < deadline) continue;
    await yieldToEventLoop();
    deadline = Date.now() + SLICE_DURATION_MS;
  }
}
