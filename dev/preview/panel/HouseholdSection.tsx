import { SAMPLE_NAMES, type SampleName } from '../../samples/generateSample';
import { requestInstallation } from '../installation';

const SAMPLE_DESCRIPTIONS: Record<SampleName, string> = {
  typical: '40 holdings, 10 years',
  large: '200 holdings, 20 years',
  irregular: 'Uneven dates and sizes',
  extreme: 'Long names, billions',
};

export function HouseholdSection() {
  return (
    <section>
      <h2>Replace the data with a sample</h2>
      <div className="button-grid">
        {SAMPLE_NAMES.map(sample => (
          <button
            key={sample}
            className="sample-button"
            onClick={() => requestInstallation({ sample })}>
            {sample} <small>{SAMPLE_DESCRIPTIONS[sample]}</small>
          </button>
        ))}
      </div>
      <button onClick={() => requestInstallation({ isFirstRun: true })}>
        Reset to a fresh install
      </button>
    </section>
  );
}
