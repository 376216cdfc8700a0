import type { Change } from '@stammweg/domain';
import { addDays, addMinutes, format, min, startOfToday } from 'date-fns';
import { HubSession } from './hub-session';
import { SAMPLE_USERS } from './organisations';

/** A time relative to today. `hour` may have a fraction. */
export interface RelativeTime {
  day: number;
  hour: number;
}

export function formatRelativeDay(day: number): string {
  return format(addDays(startOfToday(), day), 'yyyy-MM-dd');
}

/** Never returns a time in the future. */
export function resolveRelativeTime({ day, hour }: RelativeTime): Date {
  return min([addMinutes(addDays(startOfToday(), day), hour * 60), new Date()]);
}

/** A session per sample user. Sample orders go through the hub's routes, so they obey its rules. */
export class SampleSessions {
  private readonly sessions: HubSession[];

  private constructor(sessions: HubSession[]) {
    this.sessions = sessions;
  }

  static async signIn(hubUrl: string): Promise<SampleSessions> {
    return new SampleSessions(await Promise.all(SAMPLE_USERS.map((user) => HubSession.signIn(hubUrl, user))));
  }

  getSession(userId: string): HubSession {
    const session = this.sessions.find(({ user }) => user.id === userId);
    if (!session) throw new Error(`No sample user has the id "${userId}"`);
    return session;
  }

  async applyChanges(userId: string, time: RelativeTime, ...changes: Change[]): Promise<void> {
    await this.getSession(userId).applyChanges(changes, resolveRelativeTime(time));
  }
}
