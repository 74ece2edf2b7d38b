-- Indexes the filled `places` table.

CREATE INDEX ON places USING gin (terms);

-- Every term with the number of places that have it. Because each prefix of a word is a term, the
-- table is also a trie, which typo correction walks through `next_characters`.
CREATE TABLE term_statistics AS
WITH counts AS MATERIALIZED (
  SELECT word COLLATE "C" AS term, ndoc AS place_count FROM ts_stat('SELECT terms FROM places')
),
children AS (
  SELECT left(term, -1) AS term, array_agg(right(term, 1)) AS next_characters FROM counts GROUP BY 1
)
SELECT term, coalesce(place_count, 0) AS place_count, next_characters
FROM counts FULL JOIN children USING (term);

-- The empty prefix matches every place.
UPDATE term_statistics SET place_count = (SELECT count(*) FROM places) WHERE term = '';

ALTER TABLE term_statistics ADD PRIMARY KEY (term);
ANALYZE places (id), term_statistics;

-- The haversine formula. The planner inlines it, and it is several times faster than ST_Distance.
-- The factor below 1 keeps a rounding error at the antipode within the domain of asin.
CREATE FUNCTION measure_distance_m(lat1 float, lon1 float, lat2 float, lon2 float) RETURNS float
LANGUAGE sql IMMUTABLE AS $$
  SELECT 2 * 6371000 * asin(0.999999999 * sqrt(
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
  ))
$$;
