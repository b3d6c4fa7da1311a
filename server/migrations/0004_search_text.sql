-- Brings stored search text to the form of core's normalizeForSearch. What was submitted is not touched.
CREATE FUNCTION normalize_for_search(text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(translate(
  regexp_replace(lower(normalize($1, NFKD) COLLATE "C"), '[\u0300-\u036f''\u2018\u2019\u2010-\u2015-]', '', 'g'),
  'øłđı', 'oldi'), 'ß', 'ss');
--> statement-breakpoint
UPDATE requests SET search_text = normalize_for_search(search_text)
WHERE search_text <> normalize_for_search(search_text);
--> statement-breakpoint
ALTER TABLE rounds DISABLE TRIGGER rounds_append_only;
--> statement-breakpoint
-- Only a returned request is searched by its round, and only a pending one can yet be returned.
UPDATE rounds SET search_text = normalize_for_search(rounds.search_text) FROM requests
WHERE requests.id = rounds.request_id AND requests.round = rounds.round AND requests.status IN ('pending', 'returned');
--> statement-breakpoint
ALTER TABLE rounds ENABLE TRIGGER rounds_append_only;
--> statement-breakpoint
DROP FUNCTION normalize_for_search;
