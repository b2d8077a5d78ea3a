import {buildPreview} from './previewBuild';

export default function setUpEndToEndTests() {
  const build = buildPreview('development');
  process.env.PREVIEW_BUILD_DIRECTORY = build.directory;
  return build.remove;
}
