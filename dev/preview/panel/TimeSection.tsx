import { useState, type ChangeEvent } from 'react';
import { toCalendarDate } from '../../../src/domain/dates/calendarDate';
import { MIN_DATE } from '../../../src/domain/limits';
import { changeToday } from '../changeToday';
import type { PreviewServices } from '../services/createPreviewServices';

const BACKGROUND_DURATION_MS = 2 * 60_000;

export function TimeSection({ services }: { services: PreviewServices }) {
  const { clock, lifecycle } = services;
  const [initialToday] = useState(() => toCalendarDate(clock.getNow()));

  function handleTodayChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.validity.valid) {
      changeToday(services, target.value);
    }
  }

  function handleLeave() {
    lifecycle.setActivity('background');
    clock.advanceBy(BACKGROUND_DURATION_MS);
    lifecycle.setActivity('active');
  }

  return (
    <section>
      <h2>Time</h2>
      <label>
        Today
        <input
          type="date"
          required
          min={MIN_DATE}
          max="9999-12-31"
          defaultValue={initialToday}
          onChange={handleTodayChange}
        />
      </label>
      <div className="button-grid">
        <button onClick={() => window.parent.location.reload()}>
          Restart the app
        </button>
        <button onClick={handleLeave}>Leave for 2 minutes</button>
      </div>
    </section>
  );
}
