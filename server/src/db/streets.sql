-- Derives `addresses`, `street_ways` and the intermediate table `streets` from osm_features.

CREATE TEMPORARY TABLE address_points AS
SELECT
  osm_id,
  coalesce(tags ->> 'addr:street', tags ->> 'addr:place') AS street_name,
  tags ->> 'addr:housenumber' AS house_number,
  tags ->> 'addr:postcode' AS postcode,
  coalesce(tags ->> 'addr:city', '') AS city,
  tags ? 'name' AS is_named,
  point,
  floor(ST_X(point) / 0.004)::int AS cell_x,
  floor(ST_Y(point) / 0.004)::int AS cell_y
FROM osm_features, ST_PointOnSurface(geom) AS point
WHERE tags ? 'addr:housenumber' AND tags ?| ARRAY['addr:street', 'addr:place'];

ANALYZE address_points;

-- A street is a cluster of parts that share a name and lie within 0.006 degrees (about 600 m) of
-- each other. A part is a way or the addresses of one grid cell, so that an address finds its
-- street without a spatial join, and a street that only addresses mention exists too.
CREATE TEMPORARY TABLE street_parts AS
WITH parts AS (
  SELECT
    tags ->> 'name' AS name, osm_id, geom, true AS is_way,
    tags ->> 'highway' !~ 'way$|^(track|path|steps)$' AND tags ->> 'access' IS DISTINCT FROM 'no' AS is_road,
    pg_temp.list_other_names(tags) AS other_names,
    NULL::int AS cell_x, NULL::int AS cell_y, NULL AS city, NULL::text[] AS postcodes
  FROM osm_features
  WHERE tags ? 'name' AND osm_type <> 'node' AND NOT tags ? 'public_transport'
    AND tags ->> 'highway' ~ '^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|pedestrian|service|road|busway|track|footway|cycleway|bridleway|path|steps)$'
  UNION ALL
  SELECT
    street_name, min(osm_id), ST_Centroid(ST_Collect(point)), false, false, NULL,
    cell_x, cell_y, max(nullif(city, '')), array_remove(array_agg(DISTINCT postcode), NULL)
  FROM address_points
  GROUP BY street_name, cell_x, cell_y
),
clustered_parts AS (
  SELECT *, ST_ClusterDBSCAN(geom, 0.006, 1) OVER (PARTITION BY lower(name)) AS cluster_index
  FROM parts
)
SELECT *, dense_rank() OVER (ORDER BY lower(name), cluster_index)::int AS street_key
FROM clustered_parts;

ANALYZE street_parts;

CREATE TEMPORARY TABLE settlements AS
SELECT tags ->> 'name' AS name, geom::geography AS location
FROM osm_features
WHERE osm_type = 'node' AND tags ? 'name' AND tags ->> 'place' IN ('city', 'town', 'village');

CREATE INDEX ON settlements USING gist (location);

CREATE TEMPORARY TABLE streets AS
SELECT
  street_key,
  'street:' || (array_agg(osm_id ORDER BY is_way DESC, length(osm_id), osm_id))[1] AS id,
  (array_agg(name ORDER BY is_way DESC, name))[1] AS name,
  pg_temp.array_union(other_names) AS other_names,
  pg_temp.array_union(postcodes) AS postcodes,
  mode() WITHIN GROUP (ORDER BY city) AS city,
  -- The centroid of a curved street lies beside it.
  ST_ClosestPoint(
    coalesce(ST_Collect(geom) FILTER (WHERE is_way), ST_Collect(geom)),
    ST_Centroid(ST_Collect(geom))
  ) AS point
FROM street_parts
GROUP BY street_key;

ALTER TABLE streets ADD PRIMARY KEY (street_key);

-- One row per house number of a street. Of several features with that address, such as the shops
-- in one building, an unnamed one is the address itself.
CREATE TABLE addresses AS
SELECT DISTINCT ON (street_key, lower(house_number))
  street_key,
  substring(house_number FROM '[0-9]{1,9}')::int AS base_number,
  'address:' || address_points.osm_id AS id,
  street_name,
  house_number,
  address_points.city,
  point::geography AS location
FROM address_points
JOIN street_parts ON (name, street_parts.cell_x, street_parts.cell_y)
  = (street_name, address_points.cell_x, address_points.cell_y)
ORDER BY street_key, lower(house_number), is_named, address_points.osm_id;

CREATE INDEX ON addresses (street_key, base_number);
CREATE INDEX ON addresses USING gist (location);
ANALYZE addresses;

UPDATE streets
SET city = coalesce(
  (
    SELECT city FROM (
      SELECT city, location FROM addresses ORDER BY location <-> point::geography LIMIT 10
    ) AS neighbors
    WHERE city <> '' AND ST_DWithin(location, point::geography, 1000)
    LIMIT 1
  ),
  (
    SELECT name FROM settlements
    WHERE ST_DWithin(location, point::geography, 10000)
    ORDER BY location <-> point::geography
    LIMIT 1
  ),
  ''
)
WHERE city IS NULL;

ANALYZE streets;

UPDATE addresses SET city = streets.city
FROM streets
WHERE addresses.city = '' AND streets.street_key = addresses.street_key;

-- The ways that can stand in for an address. Footpaths and platforms cannot.
CREATE TABLE street_ways AS
SELECT streets.name, streets.city, geom::geography AS location
FROM street_parts JOIN streets USING (street_key)
WHERE is_road;

CREATE INDEX ON street_ways USING gist (location);
ANALYZE street_ways;
