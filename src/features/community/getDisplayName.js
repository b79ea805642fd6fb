/** A deleted profile has no name, and neither has a new member who is yet to choose one. */
export function getDisplayName(t, profile) {
  return profile?.display_name || t('community.unnamedMember');
}
