import { daysBetween } from '../time/calendar';
import type { Occasion } from '../time/entered';
import { formatDay, formatDuration, formatTime, speakDuration } from '../time/format';
import type { Instant } from '../time/instant';
import { dayOf, todayAt } from '../time/zone';

/** Something that can follow "next is". */
export interface Upcoming {
  /** Such as "the fast ending". */
  phrase: string;
  at: Instant;
}

interface Situation {
  /** This week's time for the present or latest client. Null before the first sitting. */
  holding: { clientName: string; seconds: number } | null;
  clock: { taskName: string; isOnBreak: boolean } | null;
  /** The goal of a fast that is under way. */
  fastEnd: Upcoming | null;
  reminder: Upcoming | null;
}

/** Plain words, or the ones to stress. */
type SentencePart = string | { stressed: string; spoken?: string };

const NOTHING_RECORDED = 'Nothing recorded yet — start a clock.';

function holdClause({ holding, clock }: Situation): SentencePart[] {
  if (!holding) return [];
  const { clientName, seconds } = holding;
  const time =
    seconds >= 60
      ? { stressed: formatDuration(seconds), spoken: speakDuration(seconds) }
      : { stressed: seconds > 0 || clock ? 'under a minute' : 'no hours yet' };
  return ['you hold ', time, ` for ${clientName} this week`];
}

function presentClause({ clock }: Situation, isFasting: boolean): SentencePart[] {
  if (clock)
    return [
      clock.isOnBreak ? 'you are on a break from ' : 'you are in ',
      { stressed: clock.taskName },
    ];
  return isFasting ? ['you are in ', { stressed: 'a fast' }] : ['you are off the clock'];
}

function nextClause(next: Upcoming | undefined, at: Occasion): SentencePart[] {
  if (!next) return [];
  const day = dayOf(next.at, at.zone);
  const when = ['', ' tomorrow'][daysBetween(todayAt(at), day)] ?? ` on ${formatDay(day)}`;
  return [
    `next is ${next.phrase}${when} at `,
    { stressed: formatTime(next.at, at.zone, at.hourStyle) },
  ];
}

/** What the user holds, what they are in, and what comes next. */
export function todaySentence(situation: Situation, at: Occasion): SentencePart[] {
  const isAhead = (event: Upcoming | null): event is Upcoming =>
    event !== null && event.at > at.now;
  const [next] = [situation.fastEnd, situation.reminder]
    .filter(isAhead)
    .sort((a, b) => a.at - b.at);
  if (!situation.holding && !next) return [NOTHING_RECORDED];

  return [
    holdClause(situation),
    presentClause(situation, isAhead(situation.fastEnd)),
    nextClause(next, at),
  ]
    .filter(clause => clause.length > 0)
    .flatMap((clause, index, all) => [...clause, index === all.length - 1 ? '.' : '; '])
    .map((part, index) =>
      index === 0 && typeof part === 'string' ? part.replace('you', 'You') : part,
    );
}

export function speakSentence(parts: readonly SentencePart[]): string {
  return parts
    .map(part => (typeof part === 'string' ? part : (part.spoken ?? part.stressed)))
    .join('');
}
