-- OSRM profile for an electric pedicab: OSRM's bicycle profile with the differences below.
-- LUA_PATH must include OSRM's own profiles directory, as in build-graph.sh.

local bicycle = require('bicycle')

api_version = 4

local WIDTH_M = 1.1
-- With the penalties for turns and signals, trips average 12 to 14 km/h.
local CRUISING_SPEED_KMH = 15
local TRAFFIC_SIGNAL_PENALTY_S = 5
local IMPASSABLE_HIGHWAYS = Set { 'steps', 'elevator', 'corridor' }
local IMPASSABLE_BARRIERS = {
  'cycle_barrier', 'kissing_gate', 'stile', 'turnstile', 'full-height_turnstile',
}

local function setup_profile()
  local profile = bicycle.setup()
  profile.width = WIDTH_M
  profile.exclude_cargo_bike = true
  profile.vehicle_max_speed = CRUISING_SPEED_KMH
  profile.properties.traffic_signal_penalty = TRAFFIC_SIGNAL_PENALTY_S
  profile.use_public_transport = false
  profile.route_speeds = {}
  profile.platform_speeds = {}
  for _, barrier in ipairs(IMPASSABLE_BARRIERS) do
    profile.barrier_blacklist[barrier] = true
  end
  return profile
end

local function process_way(profile, way, result)
  -- Steps stay routable in the bicycle profile when they are tagged bicycle=yes.
  if IMPASSABLE_HIGHWAYS[way:get_value_by_key('highway')] then
    return
  end
  bicycle.process_way(profile, way, result)
  -- A loaded pedicab cannot be pushed along a footway or against a one-way street.
  if result.forward_mode == mode.pushing_bike then
    result.forward_mode = mode.inaccessible
  end
  if result.backward_mode == mode.pushing_bike then
    result.backward_mode = mode.inaccessible
  end
end

return {
  setup = setup_profile,
  process_way = process_way,
  process_node = bicycle.process_node,
  process_turn = bicycle.process_turn,
}
