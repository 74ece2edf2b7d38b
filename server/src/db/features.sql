-- The target of `osmium export`, and functions that the other scripts use to read its tags.

CREATE UNLOGGED TABLE osm_features (
  geom geometry(Geometry, 4326) NOT NULL,
  osm_type text NOT NULL,
  osm_number bigint NOT NULL,
  osm_id text GENERATED ALWAYS AS (left(osm_type, 1) || osm_number::text) STORED,
  tags jsonb NOT NULL
);

-- Translations, alternative names and brands. One tag may hold several, separated by semicolons.
CREATE FUNCTION pg_temp.list_other_names(tags jsonb) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY(
    SELECT unnest(string_to_array(value, ';'))
    FROM jsonb_each_text(tags)
    WHERE key ~ '^((alt_|short_|official_|int_|loc_|old_)?name|brand)(:[a-z]{2,3}([-_]\w+)?)?$'
  )
$$;

CREATE FUNCTION pg_temp.merge_arrays(left_array text[], right_array text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY(SELECT DISTINCT unnest(left_array || right_array) ORDER BY 1)
$$;

CREATE AGGREGATE pg_temp.array_union(text[]) (SFUNC = pg_temp.merge_arrays, STYPE = text[]);
