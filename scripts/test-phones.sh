#!/usr/bin/env bash
# All that can be checked of the phone builds without Xcode or the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/../app"
out=$(mktemp -d)
trap 'rm -rf "$out"' EXIT

hermesc=../node_modules/hermes-compiler/hermesc/$([ "$(uname)" = Darwin ] && echo osx || echo linux64)-bin/hermesc

for platform in ios android; do
  npx react-native bundle --platform $platform --dev false --entry-file index.js --bundle-output "$out/$platform.js" --assets-dest "$out" >"$out/log" || { cat "$out/log"; exit 1; }
  # Its makers ship no Linux build for Arm.
  if [ "$(uname -sm)" = "Linux aarch64" ]; then
    echo "$platform: bundled; hermesc SKIPPED on this processor"
  else
    "$hermesc" -O -w -emit-binary -out "$out/$platform.hbc" "$out/$platform.js"
    echo "$platform: bundled and compiled to $(wc -c <"$out/$platform.hbc") bytes of Hermes bytecode"
  fi
  npx react-native codegen --platform $platform --outputPath "$out/codegen-$platform" >"$out/log" || { cat "$out/log"; exit 1; }
  grep -rqi ReactNativeFs "$out/codegen-$platform"
  echo "$platform: codegen ran"
done

npx react-native config >"$out/config.json"
node - "$out/config.json" <<'JS'
const assert = require('node:assert');
const {dependencies, project} = require(process.argv[2]);
const linked = Object.values(dependencies).filter(({platforms}) => platforms.ios && platforms.android).map(({name}) => name);
assert.deepStrictEqual(linked.sort(), [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/blur',
  'react-native-background-fetch',
  'react-native-calendar-events',
  'react-native-fast-image',
  'react-native-localize',
  'react-native-orientation-locker',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
]);
assert.strictEqual(project.android.packageName, 'org.f1calendar.companion');
console.log(`${linked.length} native modules link on both platforms`);
JS

grep -q requestFullAccessToEventsWithCompletion ../node_modules/react-native-calendar-events/ios/RNCalendarEvents.m
echo "the calendar library is patched"
