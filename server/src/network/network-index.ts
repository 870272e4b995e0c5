import type { Database, Db } from '../platform/database/database';
import { isBusy } from '../platform/database/query-batches';
import type { Graph, NetworkIndex } from './graph';
import { LinksBuilder } from './memory/links-builder';
import { Listings } from './memory/listings';
import { MemoryGraph } from './memory/memory-graph';
import { readChanges, readExtent, readRange, readVersion } from './snapshots';

const NODES_PER_READ = 5_000;
const READERS_AT_START = 3;

interface Copy {
  graph: MemoryGraph;
  version: number;
}

/**
 * Each range is read at its own moment, but all after `version`, and whoever changed since then is in
 * the log. So the first catch-up makes the copy exact.
 */
async function load(db: Db, readers: number): Promise<Copy> {
  const { version, lastNode, lastSlot } = await readExtent(db);
  const builder = new LinksBuilder(lastNode);
  const listings = new Listings(lastNode, lastSlot);
  let next = 0;
  const read = async (): Promise<void> => {
    while (next <= lastNode) {
      const from = next;
      next += NODES_PER_READ;
      const range = await readRange(db, from, next - 1);
      for (const { node, settings, saved, blocked } of range.members)
        builder.add(node, settings, saved, blocked);
      for (const listing of range.listings) listings.put(listing);
    }
  };
  await Promise.all(Array.from({ length: readers }, read));
  return { graph: new MemoryGraph(builder.build(), listings), version };
}

/** Brings a copy up to date, unless the log cannot. */
async function catchUp(db: Db, copy: Copy): Promise<boolean> {
  const known = copy.version;
  const latest = await readVersion(db);
  // A database that is behind its own copy was restored from a backup.
  if (latest < known) return false;
  if (latest <= copy.version) return true;
  const changes = await readChanges(db, copy.version);
  if (!changes) return false;
  // Another caller may have applied a later snapshot meanwhile. An earlier one is covered by this.
  if (changes.version > copy.version) {
    copy.graph.apply(changes.members, changes.listings);
    copy.version = changes.version;
  }
  return true;
}

/** Callers who arrive during a run share the next one. The present one may have looked too early for them. */
function inBatches<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  let next: Promise<Result> | undefined;
  const join = (): Promise<Result> => {
    if (!running) return (running = run().finally(() => (running = undefined)));
    return (next ??= Promise.allSettled([running]).then(() => {
      next = undefined;
      return join();
    }));
  };
  return join;
}

export async function loadNetworkIndex(database: Database): Promise<NetworkIndex> {
  let copy = await load(database.db, READERS_AT_START);
  let reloading: Promise<void> | undefined;

  // The transaction is only to hold a connection before others start to wait for this reload.
  const replace = (db: Db, stale: Copy): Promise<void> =>
    db.transaction(async (held) => {
      if (copy !== stale) return;
      reloading ??= load(held, 1)
        .then((fresh) => void (copy = fresh))
        .finally(() => (reloading = undefined));
      await reloading;
    });

  async function current(db: Db): Promise<Graph> {
    for (;;) {
      const tried = copy;
      if (await catchUp(db, tried)) return tried.graph;
      await replace(db, tried);
    }
  }

  // A caller in a transaction must not wait for others: they may be waiting for its connection.
  const together = inBatches(() => current(database.db));
  return {
    async current(db, versionSeen) {
      if (versionSeen === copy.version) return copy.graph;
      return db === database.db ? together() : current(db);
    },
    expect(viewer, filters) {
      // A busy server has other requests to work on, and the embedded database leaves no wait to fill.
      if (!database.pool || isBusy(database.pool)) return;
      // By then the caller's query has left. A change that the copy has yet to hear of only wastes the work.
      setImmediate(() => copy.graph.prepare(viewer, filters));
    },
  };
}
