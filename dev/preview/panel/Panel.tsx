import { createPortal } from 'react-dom';
import type { PreviewServices } from '../services/createPreviewServices';
import { ConditionSections } from './ConditionSections';
import { HouseholdSection } from './HouseholdSection';
import { TimeSection } from './TimeSection';

/** Renders into the page around the phone frame, when there is one. */
export function Panel({ services }: { services: PreviewServices }) {
  const container = window.parent.document.getElementById('panel');
  if (!container) {
    return null;
  }

  return createPortal(
    <>
      <header>
        <img src="/preview/logo.svg" alt="" />
        <div>
          <h1>Kinworth preview</h1>
          <p>Everything stays in this browser.</p>
        </div>
      </header>
      <HouseholdSection />
      <TimeSection services={services} />
      <ConditionSections services={services} />
    </>,
    container,
  );
}
