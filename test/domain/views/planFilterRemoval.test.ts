import { planFilterRemoval } from '../../../src/domain/views/planFilterRemoval';
import { createSavedView } from '../../support/factories';

describe.each(['accountIds', 'personIds'])('%s', filterName => {
  test('removes the id from a filter that has other entries', () => {
    const view = createSavedView({ [filterName]: ['a', 'b'] });

    expect(planFilterRemoval([view], filterName, 'a')).toEqual({
      saved: { views: [{ ...view, [filterName]: ['b'] }] },
      deleted: { views: [] },
    });
  });

  test('deletes a view whose filter loses its last entry', () => {
    const view = createSavedView({ [filterName]: ['a'] });

    expect(planFilterRemoval([view], filterName, 'a')).toEqual({
      saved: { views: [] },
      deleted: { views: [view] },
    });
  });

  test('leaves views that do not reference the id unchanged', () => {
    const views = [createSavedView(), createSavedView({ [filterName]: ['b'] })];

    expect(planFilterRemoval(views, filterName, 'a')).toEqual({
      saved: { views: [] },
      deleted: { views: [] },
    });
  });
});
