-- Tables for step generation and arrival points, derived from osm_features.

-- What a step can mention. `polyline` holds a way, an area's outer ring or a single point.
CREATE TABLE routing_features AS
WITH ways AS (
  SELECT
    CASE
      WHEN tags->>'highway' ~ '^(motorway|trunk|primary|secondary|tertiary)(_link)?$'
        OR tags->>'highway' IN ('residential', 'unclassified', 'living_street', 'busway')
        THEN 'street'
      ELSE 'path'
    END AS kind,
    coalesce(tags->>'name', CASE WHEN tags->>'highway' ~ '^(trunk|primary|secondary|tertiary)$'
      THEN split_part(tags->>'ref', ';', 1) END) AS name,
    CASE
      WHEN tags->>'highway' = 'steps' AND tags->>'conveying' <> 'no' THEN 'escalator'
      WHEN tags->>'highway' = 'steps' THEN 'stairs'
      WHEN tags->>'highway' = 'elevator' THEN 'elevator'
      WHEN tags->>'tunnel' = 'building_passage' THEN 'passage'
      WHEN tags->>'tunnel' <> 'no' OR tags->>'location' = 'underground'
        OR (tags->>'level' LIKE '-%' AND (tags->>'indoor' <> 'no' OR tags->>'highway' = 'corridor'))
        THEN 'underpass'
      WHEN tags->>'indoor' <> 'no' OR tags->>'highway' = 'corridor' THEN 'indoor'
      WHEN tags->>'bridge' NOT IN ('no', 'boardwalk') THEN 'bridge'
    END AS structure,
    CASE WHEN tags->>'incline' IN ('up', 'down') THEN tags->>'incline' END AS incline,
    geom
  FROM osm_features
  WHERE GeometryType(geom) = 'LINESTRING'
    AND tags->>'highway' NOT IN ('proposed', 'construction', 'platform', 'raceway', 'abandoned')
    AND tags->>'area' IS DISTINCT FROM 'yes'
),
-- Objects that are visible from the street: on the ground floor and not inside a shopping centre.
named_objects AS (
  SELECT
    CASE
      WHEN GeometryType(part.geom) = 'POLYGON' AND NOT tags ? 'building' THEN CASE
        WHEN tags->>'leisure' IN ('park', 'garden', 'nature_reserve', 'common')
          OR tags->>'landuse' IN ('cemetery', 'forest', 'recreation_ground', 'village_green')
          OR tags->>'natural' = 'wood'
          THEN 'park'
        WHEN tags->>'place' = 'square' OR tags->>'amenity' = 'marketplace'
          OR tags->>'highway' IN ('pedestrian', 'footway')
          THEN 'square'
      END
      WHEN GeometryType(part.geom) = 'POLYGON' THEN 'building'
      WHEN tags->>'tourism' IN ('museum', 'hotel', 'attraction')
        OR tags->>'historic' = 'monument'
        OR tags->>'memorial' = 'statue' OR tags->>'artwork_type' IN ('statue', 'sculpture')
        OR tags->>'amenity' IN ('place_of_worship', 'theatre', 'cinema', 'library', 'fountain')
        OR tags->>'shop' IN ('supermarket', 'department_store')
        THEN 'sight'
      WHEN tags ? 'shop' AND tags->>'shop' <> 'vacant'
        OR tags->>'amenity' IN (
          'cafe', 'restaurant', 'fast_food', 'pub', 'bar', 'bank', 'pharmacy', 'post_office', 'fuel'
        )
        OR tags->>'tourism' = 'artwork' OR tags->>'historic' = 'memorial'
        THEN 'shop'
    END AS kind,
    tags->>'name' AS name,
    part.geom
  FROM osm_features, ST_Dump(geom) AS part
  WHERE GeometryType(part.geom) IN ('POINT', 'POLYGON')
    AND length(tags->>'name') BETWEEN 2 AND 40
    AND tags->>'name' ~ '[^[:digit:][:punct:][:space:]]{2}'
    AND coalesce(tags->>'level', '0') ~ '(^|;)0(;|$)'
    AND coalesce(tags->>'layer', '0') NOT LIKE '-%'
    AND coalesce(tags->>'indoor', 'no') = 'no'
    AND tags->>'location' IS DISTINCT FROM 'underground'
    AND tags->>'memorial' IS DISTINCT FROM 'plaque'
),
features AS (
  SELECT * FROM ways WHERE name IS NOT NULL OR structure IS NOT NULL
  UNION ALL
  SELECT kind, name, NULL, NULL,
    -- 0.00001 degrees is about 1 m.
    coalesce(ST_ExteriorRing(ST_SimplifyPreserveTopology(geom, 0.00001)), geom)
  FROM named_objects WHERE kind IS NOT NULL
  UNION ALL
  SELECT 'elevator', NULL, NULL, NULL, geom
  FROM osm_features WHERE tags->>'highway' = 'elevator' AND GeometryType(geom) = 'POINT'
)
SELECT
  row_number() OVER ()::integer AS id,
  kind,
  name,
  structure,
  incline,
  ST_AsEncodedPolyline(
    CASE GeometryType(geom) WHEN 'POINT' THEN ST_MakeLine(geom, geom) ELSE geom END, 6
  ) AS polyline,
  geom
FROM features;

ALTER TABLE routing_features ADD PRIMARY KEY (id);
CREATE INDEX ON routing_features USING gist (geom);

CREATE TABLE routing_main_entrances AS
SELECT tags, geom FROM osm_features
WHERE tags->>'entrance' = 'main' AND GeometryType(geom) = 'POINT'
  AND coalesce(tags->>'access', 'yes') NOT IN ('no', 'private');

CREATE INDEX ON routing_main_entrances USING gist (geom);
ANALYZE routing_main_entrances;

-- A destination within `catchment` is reached at `geom`, a main entrance.
CREATE TABLE routing_entrances AS
WITH site_entrances AS (
  SELECT
    site.tags, site.geom, ST_Area(site.geom::geography) AS area_m2, entrance.geom AS entrance_geom
  FROM osm_features AS site
  -- 0.00002 degrees is 1 to 2 m. A park's outline excludes the doors of the buildings inside it.
  JOIN routing_main_entrances AS entrance
    ON ST_DWithin(entrance.geom, ST_Boundary(site.geom), 0.00002)
  WHERE site.tags ? 'name' AND ST_Dimension(site.geom) = 2
    AND site.tags ?| ARRAY['building', 'leisure', 'amenity', 'tourism', 'shop', 'railway']
),
large_site_entrances AS (SELECT * FROM site_entrances WHERE area_m2 >= 1000)
-- Search locates an area at one of these two points.
SELECT ST_Buffer(centre::geography, 3)::geometry AS catchment, area_m2, entrance_geom AS geom
FROM large_site_entrances, unnest(ARRAY[ST_PointOnSurface(geom), ST_Centroid(geom)]) AS centre
UNION ALL
-- The core of a building. A shop within 15 m of the wall may have its own door.
SELECT ST_Buffer(geom::geography, -15)::geometry, area_m2, entrance_geom
FROM large_site_entrances WHERE tags ? 'building'
UNION ALL
-- A station that is mapped as a node lies on the tracks.
SELECT ST_Buffer(station.geom::geography, 3)::geometry, 0, entrance.geom
FROM osm_features AS station
JOIN routing_main_entrances AS entrance
  ON ST_Intersects(entrance.geom, ST_Buffer(station.geom::geography, 200)::geometry)
WHERE station.tags->>'railway' = 'station' AND GeometryType(station.geom) = 'POINT'
  AND (
    entrance.tags->>'railway' IN ('subway_entrance', 'train_station_entrance')
    OR entrance.geom IN (
      SELECT entrance_geom FROM site_entrances WHERE tags->>'building' = 'train_station'
    )
  );

CREATE INDEX ON routing_entrances USING gist (catchment);
DROP TABLE routing_main_entrances;
