import {readFileSync} from 'node:fs';

export function readSampleImage() {
  return readFileSync('apps/mobile/ios/ViewingNotes/Images.xcassets/AppIcon.appiconset/icon.png');
}
