-- Derives `category_places` and the intermediate table `place_documents`, from which
-- buildSearchIndex.ts fills `places`.

-- The name of a place that has none. Unnamed features of other categories are not imported.
CREATE TEMPORARY TABLE default_names (category, default_name) AS
VALUES
  ('cafe', 'Café'), ('bank', 'Bank'), ('pharmacy', 'Pharmacy'), ('supermarket', 'Supermarket'),
  ('restaurant', 'Restaurant'), ('atm', 'ATM'), ('toilets', 'Toilets');

CREATE TEMPORARY TABLE named_features AS
WITH categorized_features AS (
  SELECT
    osm_id, tags, geom,
    CASE
      WHEN tags ->> 'highway' = 'bus_stop' THEN 'bus_stop'
      ELSE (
        SELECT CASE value WHEN 'yes' THEN key ELSE split_part(value, ';', 1) END
        FROM unnest(ARRAY[
          'amenity', 'shop', 'tourism', 'healthcare', 'leisure', 'office', 'craft', 'historic',
          'place', 'aeroway', 'railway', 'public_transport', 'natural', 'waterway', 'man_made',
          'landuse', 'building'
        ]) WITH ORDINALITY AS keys (key, priority), jsonb_extract_path_text(tags, key) AS value
        WHERE value <> 'no'
        ORDER BY priority
        LIMIT 1
      )
    END AS category
  FROM osm_features
  WHERE tags ?| ARRAY['name', 'amenity', 'shop']
    AND (osm_type = 'node' OR NOT tags ? 'highway' OR tags ?| ARRAY['amenity', 'tourism', 'public_transport'])
)
SELECT
  osm_id, tags, geom, category,
  ST_PointOnSurface(geom)::geography AS location,
  coalesce(
    tags ->> 'name',
    tags ->> 'name:en',
    CASE WHEN category = 'atm' THEN coalesce(tags ->> 'brand', tags ->> 'operator') || ' ATM' END,
    tags ->> 'brand',
    default_name
  ) AS name
FROM categorized_features LEFT JOIN default_names USING (category)
WHERE (tags ? 'name' OR default_name IS NOT NULL OR tags ? 'brand')
  -- Tracks, junctions, boundaries and rooms have names but are not destinations.
  AND coalesce(category, '') !~ '^(rail|light_rail|tram|subway|level_crossing|switch|signal|construction|proposed|abandoned|disused|razed|vacant)$'
  AND (category IS NOT NULL OR NOT tags ?| ARRAY['highway', 'boundary', 'indoor', 'power', 'route', 'barrier']);

-- An entrance that repeats its site's name is no further place. Routes end at the site's main entrance.
DELETE FROM named_features AS entrance
USING named_features AS site
WHERE entrance.category IS NULL AND entrance.tags ? 'entrance' AND site.category IS NOT NULL
  AND lower(site.name) = lower(entrance.name) AND ST_DWithin(site.geom, entrance.geom, 0.004);

CREATE TEMPORARY TABLE place_features AS
SELECT
  named_features.*,
  concat_ws(
    ', ',
    coalesce(
      coalesce(tags ->> 'addr:street', tags ->> 'addr:place') || coalesce(' ' || (tags ->> 'addr:housenumber'), ''),
      CASE WHEN street.distance_m < 300 AND street.name <> named_features.name AND NOT is_locality THEN street.name END
    ),
    CASE WHEN NOT is_locality OR street.city <> named_features.name THEN
      coalesce(tags ->> 'addr:city', CASE WHEN street.distance_m < 2000 THEN nullif(street.city, '') END)
    END
  ) AS address,
  CASE
    WHEN category = 'city' THEN 1
    WHEN category IN ('town', 'aerodrome') THEN 0.8
    WHEN category IN ('village', 'suburb', 'borough', 'station') THEN 0.6
    -- A chain's branches must not differ in prominence, because distance alone orders them.
    WHEN tags ?| ARRAY['wikidata', 'wikipedia'] AND NOT tags ?| ARRAY['brand', 'shop']
      AND count(*) FILTER (WHERE tags ? 'amenity') OVER (PARTITION BY lower(named_features.name)) < 5
      THEN 0.5
    WHEN category IN (
      'museum', 'attraction', 'hospital', 'university', 'mall', 'stadium', 'zoo', 'theatre', 'park',
      'square', 'castle', 'townhall', 'ferry_terminal', 'bus_station', 'quarter', 'neighbourhood'
    ) THEN 0.4
    -- These often carry the name of the place that they belong to.
    WHEN category IN (
      'parking', 'parking_entrance', 'bicycle_parking', 'bicycle_rental', 'car_wash', 'charging_station',
      'taxi', 'vending_machine'
    ) THEN 0
    WHEN category IN ('bus_stop', 'tram_stop') THEN 0.1
    WHEN tags ?| ARRAY['amenity', 'shop', 'tourism', 'healthcare', 'leisure', 'office', 'craft', 'historic'] THEN 0.2
    ELSE 0
  END::real AS prominence,
  -- Features that share a name and a duplicate_radius_deg, and lie within it, are one place.
  CASE
    WHEN tags ? 'waterway' THEN 0.02
    WHEN tags ?| ARRAY['public_transport', 'railway'] OR category = 'bus_stop' THEN 0.004
    WHEN category IS NULL AND tags ? 'entrance' THEN 0.004
    WHEN tags ?| ARRAY['place', 'natural'] OR category = 'park' THEN 0.002
    ELSE 0.0004
  END::float AS duplicate_radius_deg
FROM named_features
CROSS JOIN LATERAL (SELECT tags ->> 'place' IN ('city', 'town', 'village', 'suburb', 'borough') IS TRUE) AS locality (is_locality)
LEFT JOIN LATERAL (
  SELECT name, city, street_ways.location <-> named_features.location AS distance_m
  FROM street_ways
  WHERE NOT tags ?& ARRAY['addr:street', 'addr:city']
  ORDER BY distance_m
  LIMIT 1
) AS street ON true;

CREATE TEMPORARY TABLE place_documents AS
WITH clustered_features AS (
  SELECT
    *,
    ST_ClusterDBSCAN(geom, duplicate_radius_deg, 1) OVER (PARTITION BY lower(name), duplicate_radius_deg) AS cluster_index
  FROM place_features
),
merged_features AS (
  SELECT DISTINCT ON (lower(name), duplicate_radius_deg, cluster_index)
    osm_id, name, address, category, location,
    max(prominence) OVER duplicates AS prominence,
    pg_temp.array_union(pg_temp.list_other_names(tags)) OVER duplicates AS other_names,
    pg_temp.array_union(array_remove(
      ARRAY[category, CASE WHEN tags ->> 'atm' = 'yes' THEN 'atm' END] || string_to_array(tags ->> 'cuisine', ';'),
      NULL
    )) OVER duplicates AS tag_values,
    array_remove(ARRAY[tags ->> 'addr:postcode'], NULL) AS postcodes,
    coalesce(tags ->> 'branch', '') AS branch
  FROM clustered_features
  WINDOW duplicates AS (PARTITION BY lower(name), duplicate_radius_deg, cluster_index)
  -- A shop represents the building of the same name, a station its platforms and a bank its ATM.
  ORDER BY
    lower(name), duplicate_radius_deg, cluster_index,
    tags ?| ARRAY['amenity', 'shop', 'tourism'] DESC, clustered_features.prominence DESC,
    category = 'atm', tags ? 'addr:housenumber' DESC, osm_id
)
SELECT
  row_number() OVER (ORDER BY ST_GeoHash(location::geometry), id)::int AS document_index, *
FROM (
  SELECT
    osm_id AS id, NULL::int AS street_key, name, address, category, location, prominence,
    other_names, tag_values, postcodes, branch
  FROM merged_features
  UNION ALL
  SELECT id, street_key, name, city, 'street', point::geography, 0.3, other_names, '{}', postcodes, ''
  FROM streets
) AS documents;

ALTER TABLE place_documents ADD PRIMARY KEY (document_index);

-- A place appears once per category, so a bank with atm=yes is also listed as an ATM.
CREATE TABLE category_places AS
WITH memberships AS (
  SELECT
    place_features.*, listed_category,
    ST_ClusterDBSCAN(geom, 0.0002, 1) OVER (PARTITION BY listed_category, lower(name)) AS cluster_index
  FROM place_features
  JOIN unnest(ARRAY['cafe', 'bank', 'pharmacy', 'supermarket', 'restaurant', 'atm']) AS listed_category
    ON listed_category = category
    OR (listed_category = 'supermarket' AND tags ->> 'shop' = 'supermarket')
    OR (listed_category = 'atm' AND tags ->> 'atm' = 'yes')
)
SELECT DISTINCT ON (listed_category, lower(name), cluster_index)
  osm_id AS id, name, address, listed_category AS category, location
FROM memberships
ORDER BY listed_category, lower(name), cluster_index, osm_id;

CREATE INDEX ON category_places USING gist (category, location);
ANALYZE category_places;

CREATE TABLE places (
  id text NOT NULL,
  -- Set for a street; it refers to addresses.street_key.
  street_key int,
  name text NOT NULL,
  address text NOT NULL,
  category text,
  lat float NOT NULL,
  lon float NOT NULL,
  prominence real NOT NULL,
  -- Normalized text for ranking. The first of `names` is the displayed one.
  names text[] NOT NULL,
  keywords text[] NOT NULL,
  context text NOT NULL,
  terms tsvector NOT NULL
);
