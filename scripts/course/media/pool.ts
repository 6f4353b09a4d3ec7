/** Each worker takes the next item as soon as it is free. */
export async function shareOut<Worker, Item>(
  workers: Worker[],
  items: Item[],
  work: (item: Item, worker: Worker) => Promise<void>,
): Promise<void> {
  const queue = items.values();
  await Promise.all(
    workers.map(async (worker) => {
      for (const item of queue) await work(item, worker);
    }),
  );
}

export const inParallel = <Item>(jobs: number, items: Item[], work: (item: Item) => Promise<void>) =>
  shareOut(Array.from({ length: jobs }), items, work);
