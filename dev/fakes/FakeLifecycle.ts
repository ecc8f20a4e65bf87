import type { AppActivity, AppLifecycle } from '../../src/services/Services';

type ActivityListener = (activity: AppActivity) => void;

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Set<ActivityListener>();

  subscribe(listener: ActivityListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setActivity(activity: AppActivity): void {
    this.listeners.forEach(listener => listener(activity));
  }
}
