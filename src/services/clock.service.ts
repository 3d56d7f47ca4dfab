import type {ShopSession} from '../session/shopSession';
import type {ClockAnswer} from '../sync/clockState';

/** Applies `answer`, which lets a waiting save continue, and stores it for the next launch. */
export function saveClockAnswer(
  {clock, database}: ShopSession,
  answer: ClockAnswer,
): Promise<void> {
  clock.answerPrompt(answer);
  return clock.saveState(database.orm);
}
