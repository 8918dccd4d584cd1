import type { SqlDriver } from '../../src/database/sqlDriver';
import { getUserMessage } from '../../src/utils/userError';
import {
  type CommuteItem,
  EPISODE_DURATION_SEC,
  parseSpokenText,
  SENTENCE_COUNT,
} from './commuteItems';
import type { World } from './createWorld';

/** A stream's stall timeout of 25 s, then an online voice's timeout of 10 s, and a request. */
const MAX_SILENCE_MS = 40_000;
const MAX_RESUME_DISTANCE_SEC = 5;

/** An announcement can reach the player this long after the engine found the phone online. */
const MAX_SYNTHESIS_MS = 10_000;

/** Judges a commute by what the driver does and hears, and by the stored rows. */
export function createCommuteMonitor(world: World, items: CommuteItem[], sqlDriver: SqlDriver) {
  const violations: string[] = [];
  /** A sentence's number or a time in seconds, with the distance by which a resume may differ. */
  const positionsByTitle = new Map<string, { value: number; tolerance: number }>();
  const lastHeardByTitle = new Map<string, number>();
  const playedTitles = new Set<string>();
  /** The articles whose full text was heard to its end, or whose end the driver stepped past. */
  const completedTitles = new Set<string>();
  const skippedTitles = new Set<string>();
  const chosenTitles = new Set<string>();
  let expectedOrder = items.map(({ title }) => title);
  let rows: Awaited<ReturnType<typeof listRows>> = [];
  let silenceStartMs = 0;
  let longestSilenceMs = 0;

  function reportViolation(description: string) {
    violations.push(`${Math.round(world.getTimeMs() / 1000)} s: ${description}`);
  }

  function checkResume(title: string, value: number) {
    const last = positionsByTitle.get(title);
    if (last && Math.abs(value - last.value) > last.tolerance) {
      reportViolation(`${title} resumed at ${value} instead of ${last.value}`);
    }
  }

  async function listRows() {
    const values = await sqlDriver.executeStatement(
      `select ref_type, ref_id, queue_items.state = 'done', read,
         extract_state = 'ok' or file_name is not null from queue_items
       left join episode_downloads on ref_type = 'episode' and episode_id = ref_id
       left join articles on ref_type = 'article' and articles.id = ref_id order by "order"`,
    );
    return values.map(([refType, refId, isDone, isRead, isStored]) => ({
      ...items.find((item) => item.refType === refType && item.refId === refId)!,
      isDone,
      isRead,
      isStored,
    }));
  }

  function isHeard({ title, refType, kind }: CommuteItem) {
    const lastHeard = lastHeardByTitle.get(title) ?? 0;
    if (refType === 'episode') return lastHeard >= 0.95 * EPISODE_DURATION_SEC;
    return lastHeard === SENTENCE_COUNT || (kind !== 'stored' && lastHeard === 1);
  }

  function listPlayableRows() {
    return rows.filter(
      ({ kind, isDone, isStored }) =>
        !isDone && (isStored || (world.hasSignal && kind !== 'deadLink')),
    );
  }

  function checkSilence(expectsSound: boolean) {
    if (!expectsSound || listPlayableRows().length === 0) silenceStartMs = world.getTimeMs();
    longestSilenceMs = Math.max(longestSilenceMs, world.getTimeMs() - silenceStartMs);
    if (longestSilenceMs > MAX_SILENCE_MS) reportViolation('silence while an item is playable');
  }

  function moveToFront(title: string) {
    expectedOrder = [title, ...expectedOrder.filter((other) => other !== title)];
  }

  return {
    violations,
    getLongestSilenceMs: () => longestSilenceMs,
    listUnfinishedItems: () => rows.filter(({ isDone }) => !isDone),

    recordNotice(message: string) {
      if (message.includes(getUserMessage(new Error()))) reportViolation('an unexpected error');
    },
    /** While the server fails, an article without its text is not playable. */
    recordExtractionFailure() {
      const needsServer = listPlayableRows().every(
        (row) => row.refType === 'article' && !row.isStored,
      );
      if (needsServer) silenceStartMs = world.getTimeMs();
    },

    recordSpeechStart(text: string) {
      silenceStartMs = world.getTimeMs();
      const { title, sentenceNumber = 0 } = parseSpokenText(text) ?? {};
      if (!title) return;
      checkResume(title, sentenceNumber);
      positionsByTitle.set(title, { value: sentenceNumber, tolerance: 1 });
      const isOffline = world.getTimeMs() - (world.offlineTimeMs ?? Infinity) > MAX_SYNTHESIS_MS;
      const isExcerpt = rows.some((row) => row.title === title && !row.isStored);
      if (sentenceNumber === 0 && isOffline && isExcerpt && !chosenTitles.has(title)) {
        reportViolation(`the excerpt of ${title} started offline`);
      }
    },
    recordSpeechEnd(text: string) {
      silenceStartMs = world.getTimeMs();
      const sentence = parseSpokenText(text);
      if (sentence) lastHeardByTitle.set(sentence.title, sentence.sentenceNumber);
      if (sentence?.sentenceNumber === SENTENCE_COUNT) completedTitles.add(sentence.title);
    },
    recordEpisodeStart(title: string, positionSec: number) {
      checkResume(title, positionSec);
      lastHeardByTitle.set(title, positionSec);
    },
    recordEpisodeProgress(title: string, positionSec: number, speed: number) {
      silenceStartMs = world.getTimeMs();
      const tolerance = MAX_RESUME_DISTANCE_SEC * Math.max(1, speed);
      positionsByTitle.set(title, { value: positionSec, tolerance });
      lastHeardByTitle.set(title, positionSec);
    },

    recordSeek: (title: string) => void positionsByTitle.delete(title),
    /** A step past the last sentence ends the story, as if that sentence had been heard. */
    recordStepPastEnd(title: string) {
      lastHeardByTitle.set(title, SENTENCE_COUNT);
      completedTitles.add(title);
    },
    recordSkip: (title: string) => void skippedTitles.add(title),
    recordChoice(title: string) {
      chosenTitles.add(title);
      moveToFront(title);
    },
    recordReturn(title: string) {
      // An item that has been played starts from its beginning.
      if (playedTitles.has(title)) positionsByTitle.delete(title);
      skippedTitles.delete(title);
      moveToFront(title);
    },

    async checkState({ expectsSound }: { expectsSound: boolean }) {
      rows = await listRows();
      checkSilence(expectsSound);
      const order = rows.filter(({ isDone }) => !isDone).map(({ title }) => title);
      if (order.join() !== expectedOrder.filter((title) => order.includes(title)).join()) {
        reportViolation(`the order is ${order.join()}`);
      }
      for (const row of rows) {
        const isSkipped = skippedTitles.has(row.title);
        const hasEnded = row.refType === 'episode' || (row.isDone && !isSkipped);
        if (hasEnded && isHeard(row)) playedTitles.add(row.title);
        if ((row.isDone || row.isRead) && !playedTitles.has(row.title) && !isSkipped) {
          reportViolation(`${row.title} is finished but was neither heard nor skipped`);
        }
        if (row.isRead && !completedTitles.has(row.title) && !isSkipped) {
          reportViolation(`${row.title} is read although its full text was not heard`);
        }
      }
    },
  };
}

export type CommuteMonitor = ReturnType<typeof createCommuteMonitor>;
