#!/bin/bash
# The Xcode build phase that generates the content and, for a release, embeds the bundle.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
cd "$PROJECT_ROOT"
"$NODE_BINARY" content/build.js

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" ../scripts/checkEditions.js
  "$NODE_BINARY" ../scripts/checkApiUrl.js
fi

export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND="export:embed"
REACT_NATIVE_DIRECTORY="$(dirname "$("$NODE_BINARY" --print "require.resolve('react-native/package.json')")")"
"$REACT_NATIVE_DIRECTORY/scripts/react-native-xcode.sh"
