export function CommunitySettingsSection() {
  return null;
}
