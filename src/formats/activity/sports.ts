/**
 * Sports that are not done on foot, as TCX, FIT and GPX exporters spell them.
 * A denylist, because a GPX <type> is free text ("9" is a Strava run) and TCX
 * declares treadmill runs as "Other": an unknown value must count as a run.
 */
const NON_FOOT_SPORT_PATTERN =
  /bik(e|ing)|cycl|ride\b|riding|driving|ski(ing|\b)|skat|snowboard|swim|rowing|paddl|kayak|canoe|sail/i;

export function isNonFootSport(sport: string): boolean {
  return NON_FOOT_SPORT_PATTERN.test(sport);
}
