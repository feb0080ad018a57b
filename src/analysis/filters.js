const STATUS_TESTS = {
  all: () => true,
  verified: (observation) => observation.verified,
  unverified: (observation) => !observation.verified,
};

/** The observations of one type, or of any, that have this status. */
export function filterObservations(observations, { type, status }) {
  if (!type && status === "all") return observations;
  const hasStatus = STATUS_TESTS[status];
  return observations.filter(
    type
      ? (observation) => observation.type === type && hasStatus(observation)
      : hasStatus,
  );
}
