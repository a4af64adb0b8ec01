import * as v from 'valibot';
import type {RunSummary} from '../domain/models';
import type {Database, Transaction} from './createDatabase';
import {RUN_INDEX_KEY, RUN_PAGE_PREFIX, RUN_SUMMARY_PREFIX} from './keys';
import {runSummarySchema} from './schemas';
import {sortNewestFirst} from './timestamps';

/** A call of `loadNextPages` stops after the page that reaches this count. */
const RUNS_PER_LOAD = 100;

const monthListSchema = v.array(v.pipe(v.string(), v.regex(/^\d{4}-\d{2}$/)));
const pageSchema = v.array(runSummarySchema);

/**
 * The run summaries, in one page per UTC month, so that a write costs one
 * month and not the whole history. Pages are cached once read.
 */
export interface RunIndex {
  loadMonthList(): Promise<void>;
  /** Loads the newest pages that are not yet cached. */
  loadNextPages(): Promise<void>;
  hasUnloadedPages(): boolean;
  /** The runs of the cached pages, newest first. */
  getLoadedRuns(): RunSummary[];
  findLoadedRun(runId: string): RunSummary | undefined;
  /** The runs that started in the UTC month of `wallTimeMs`. */
  readMonthRuns(wallTimeMs: number): Promise<RunSummary[]>;
  /** Adds or replaces `run`. A transaction may stage only one index change. */
  stageRun(transaction: Transaction, run: RunSummary): Promise<void>;
  stageRunRemoval(transaction: Transaction, run: RunSummary): Promise<void>;
}

export function sortRuns(runs: readonly RunSummary[]): RunSummary[] {
  return sortNewestFirst(runs, run => run.startedAt);
}

function getMonth(time: string | number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM'.length);
}

function sortMonths(months: string[]): string[] {
  return [...new Set(months)].sort().reverse();
}

export function createRunIndex(database: Database): RunIndex {
  let months: string[] = [];
  const pageByMonth = new Map<string, RunSummary[]>();
  const loadedRunById = new Map<string, RunSummary>();
  /**
   * Pages rebuilt from the runs' own keys. An entry cannot be stale when it is
   * used, because a month that has been edited is in `pageByMonth`.
   */
  let rebuiltPages: Map<string, RunSummary[]> | undefined;

  async function rebuildPages(): Promise<Map<string, RunSummary[]>> {
    if (!rebuiltPages) {
      const keys = await database.listKeys(RUN_SUMMARY_PREFIX);
      const runs = await database.readValues(keys, runSummarySchema);
      rebuiltPages = new Map();
      for (const run of sortRuns(runs)) {
        const month = getMonth(run.startedAt);
        const page = rebuiltPages.get(month) ?? [];
        page.push(run);
        rebuiltPages.set(month, page);
      }
    }
    return rebuiltPages;
  }

  async function loadMonthList(): Promise<void> {
    const storedMonths = await database.readValue(
      RUN_INDEX_KEY,
      monthListSchema,
    );
    months = sortMonths(storedMonths ?? [...(await rebuildPages()).keys()]);
    if (!storedMonths) {
      await database.repairIndex(RUN_INDEX_KEY, months);
    }
  }

  function cachePage(month: string, page: RunSummary[]): RunSummary[] {
    pageByMonth.get(month)?.forEach(run => loadedRunById.delete(run.id));
    page.forEach(run => loadedRunById.set(run.id, run));
    pageByMonth.set(month, page);
    return page;
  }

  async function readPage(month: string): Promise<RunSummary[]> {
    const cachedPage = pageByMonth.get(month);
    if (cachedPage) {
      return cachedPage;
    }
    const key = RUN_PAGE_PREFIX + month;
    let page = await database.readValue(key, pageSchema);
    if (!page && months.includes(month)) {
      page = (await rebuildPages()).get(month) ?? [];
      await database.repairIndex(key, page);
    }
    return cachePage(month, page ?? []);
  }

  async function loadNextPages(): Promise<void> {
    let runCount = 0;
    for (const month of months) {
      if (runCount < RUNS_PER_LOAD && !pageByMonth.has(month)) {
        runCount += (await readPage(month)).length;
      }
    }
  }

  /** Replaces the entry of `run` in its page with `replacements`. */
  async function stagePage(
    transaction: Transaction,
    run: RunSummary,
    replacements: RunSummary[],
  ): Promise<void> {
    const month = getMonth(run.startedAt);
    const otherRuns = (await readPage(month)).filter(({id}) => id !== run.id);
    const page = sortRuns([...otherRuns, ...replacements]);
    const nextMonths = months.filter(otherMonth => otherMonth !== month);
    if (page.length > 0) {
      nextMonths.push(month);
      transaction.setValue(RUN_PAGE_PREFIX + month, page);
    } else {
      transaction.removeKey(RUN_PAGE_PREFIX + month);
    }
    if (nextMonths.length !== months.length) {
      transaction.setValue(RUN_INDEX_KEY, sortMonths(nextMonths));
    }
    transaction.onCommit(() => {
      months = sortMonths(nextMonths);
      cachePage(month, page);
    });
  }

  return {
    loadMonthList,
    loadNextPages,
    hasUnloadedPages: () => months.some(month => !pageByMonth.has(month)),
    getLoadedRuns: () => months.flatMap(month => pageByMonth.get(month) ?? []),
    findLoadedRun: runId => loadedRunById.get(runId),
    readMonthRuns: wallTimeMs => readPage(getMonth(wallTimeMs)),
    stageRun: (transaction, run) => stagePage(transaction, run, [run]),
    stageRunRemoval: (transaction, run) => stagePage(transaction, run, []),
  };
}
