#!/bin/sh
# Builds the pedicab routing graph beside an OpenStreetMap extract.
# Usage: build-graph.sh PROFILE_DIRECTORY EXTRACT.osm.pbf
# PROFILE_DIRECTORY holds OSRM's bicycle.lua and lib/. Serve the result with
# `osrm-routed EXTRACT.osrm`.
set -eu

profile_directory=${1:?PROFILE_DIRECTORY is required}
extract_path=${2:?EXTRACT.osm.pbf is required}

LUA_PATH="$profile_directory/?.lua;;" \
  osrm-extract --profile "$(dirname "$0")/pedicab.lua" "$extract_path"
osrm-contract "${extract_path%.osm.pbf}.osrm"
