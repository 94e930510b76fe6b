import type { PullPage } from '../../api/endpoints/sync';
import type { Entry, Source } from '../../domain/types';
import type { KeyValueStorage } from '../../services/types';
import { readJson, writeJson } from './json';
import type { UserKeys } from './keys';
import { PartitionedTable } from './PartitionedTable';

interface PullState {
  /** The server revision up to which the cache is complete. */
  cursor: number;
  /** Whether a pull has ever reached its last page. */
  hasCompletedPull: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const INITIAL_PULL_STATE: PullState = { cursor: 0, hasCompletedPull: false, clockOffsetMs: 0 };

/** The user's records as last pulled from the server. It never holds a local edit. */
export class ServerCache {
  private constructor(
    private readonly sourceTable: PartitionedTable<Source>,
    private readonly entryTable: PartitionedTable<Entry>,
    private state: PullState,
    private readonly writeState: (state: PullState) => Promise<void>,
  ) {}

  static async load(storage: KeyValueStorage, keys: UserKeys): Promise<ServerCache> {
    const [sourceTable, entryTable, state] = await Promise.all([
      PartitionedTable.load<Source>(storage, keys.sourcesPrefix, source => source.id),
      PartitionedTable.load<Entry>(storage, keys.entriesPrefix, entry => entry.id),
      readJson<PullState>(storage, keys.pullState),
    ]);
    return new ServerCache(sourceTable, entryTable, state ?? INITIAL_PULL_STATE, newState =>
      writeJson(storage, keys.pullState, newState),
    );
  }

  get sources(): ReadonlyMap<string, Source> {
    return this.sourceTable.items;
  }

  get entries(): ReadonlyMap<string, Entry> {
    return this.entryTable.items;
  }

  get pullState(): Readonly<PullState> {
    return this.state;
  }

  async storePage(page: PullPage, clockOffsetMs: number): Promise<void> {
    await this.sourceTable.write(page.sources, page.deletedSourceIds);
    await this.entryTable.write(page.entries, page.deletedEntryIds);

    // The cursor is written last: after a crash the page is pulled again instead of skipped.
    const hasCompletedPull = this.state.hasCompletedPull || !page.hasMore;
    const state = { cursor: page.cursor, hasCompletedPull, clockOffsetMs };
    await this.writeState(state);
    this.state = state;
  }
}
