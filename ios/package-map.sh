#!/bin/sh
# The "Package map" build phase: builds the map page and copies it into the app bundle.
set -eu

# Xcode's PATH lacks Node. npm is installed beside NODE_BINARY, which .xcode.env sets.
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$PROJECT_DIR/.."
npm run build:map
rsync -a --delete out/assets/map/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/map/"
