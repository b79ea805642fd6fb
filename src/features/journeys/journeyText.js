/** "London · 3 days · Relaxed" */
export function formatJourneyCaption(t, { area, plan, pace }) {
  return [area, t('journeys.dayCount', { count: plan.length }), t(`journeys.paces.${pace}`)].join(
    ' · ',
  );
}

/** Returns the journey in the form that is shared and exported. */
export function toItinerary(t, { title, plan }) {
  return {
    title,
    sections: plan.map(({ day, stops }) => ({ name: t('journeys.day', { day }), stops })),
  };
}
