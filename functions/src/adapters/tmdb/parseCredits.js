import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

const MAX_PERSON_COUNT = 10;
const MAX_JOBS_PER_PERSON = 2;
// Keeps the many directors or producers of a series from filling the list.
const LEAD_COUNT_PER_JOB = 2;
const PROFILE_SIZE = 'w185';
const RANKED_JOBS = [
  'Creator',
  'Director',
  'Screenplay',
  'Writer',
  'Novel',
  'Director of Photography',
  'Original Music Composer',
  'Production Design',
  'Producer',
  'Editor',
  'Costume Design',
  'Story',
  'Music',
  'Songs',
  'Executive Producer',
  'Art Direction',
  'Casting',
];

function toPerson({ name, profile_path: profilePath }, getImageUrl) {
  return { name, photo_url: getImageUrl(PROFILE_SIZE, profilePath) };
}

function isUnrankedJob({ job }) {
  return !RANKED_JOBS.includes(job);
}

function getJobRank({ job }) {
  return RANKED_JOBS.indexOf(job);
}

export function getTopCast(rows, getImageUrl) {
  // `order` is the billing order; for a series it is comparable only among the regular cast.
  const rankedRows = sortBy(rows, [(row) => -(row.total_episode_count ?? 0), 'order']);
  return uniqBy(rankedRows, 'id')
    .slice(0, MAX_PERSON_COUNT)
    .map((row) => ({
      ...toPerson(row, getImageUrl),
      character: row.character ?? maxBy(row.roles, 'episode_count')?.character ?? '',
    }));
}

/** A film has one row per job; a series has one row per department, with a list of `jobs`. */
export function getTopCrew(rows, creators, getImageUrl) {
  const credits = [
    ...creators.map((creator) => ({ ...creator, job: 'Creator' })),
    ...rows.flatMap((row) => row.jobs?.map((job) => ({ ...row, ...job })) ?? row),
  ];
  const creditsByJob = groupBy(
    sortBy(credits, (credit) => -(credit.episode_count ?? 0)),
    'job',
  );
  const rankedCredits = sortBy(
    Object.values(creditsByJob).flatMap((jobCredits) =>
      jobCredits.map((credit, index) => ({ ...credit, isSecondary: index >= LEAD_COUNT_PER_JOB })),
    ),
    [isUnrankedJob, 'isSecondary', getJobRank],
  );
  return uniqBy(rankedCredits, 'id')
    .slice(0, MAX_PERSON_COUNT)
    .map((topCredit) => {
      const jobs = rankedCredits
        .filter((credit) => credit.id === topCredit.id && !isUnrankedJob(credit))
        .map(({ job }) => job);
      return {
        ...toPerson(topCredit, getImageUrl),
        jobs: uniq([topCredit.job, ...jobs]).slice(0, MAX_JOBS_PER_PERSON),
      };
    });
}
