-- Up Migration

-- Home shows counts by status. Decided orders pile up for ever, so they are tallied
-- as they change, and only the pending ones are counted on request.
CREATE TABLE decided_counts (
    zone_id text,
    dealer_id text,
    status text,
    count integer NOT NULL,
    PRIMARY KEY (zone_id, dealer_id, status)
);

CREATE INDEX ON decided_counts (dealer_id);

CREATE FUNCTION tally_decided() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    per_order integer := TG_ARGV[0];
BEGIN
    INSERT INTO decided_counts AS tally
    SELECT zone_id, dealer_id, status, per_order * count(*)
    FROM changed WHERE status <> 'pending' GROUP BY 1, 2, 3
    ON CONFLICT (zone_id, dealer_id, status)
    DO UPDATE SET count = tally.count + excluded.count;
    RETURN NULL;
END
$$;

-- There is none for deletion, which the schema refuses.
CREATE TRIGGER tally_inserted AFTER INSERT ON orders
    REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_decided('1');
CREATE TRIGGER tally_updated AFTER UPDATE ON orders
    REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_decided('1');
CREATE TRIGGER tally_replaced AFTER UPDATE ON orders
    REFERENCING OLD TABLE AS changed EXECUTE FUNCTION tally_decided('-1');

INSERT INTO decided_counts
SELECT zone_id, dealer_id, status, count(*)
FROM orders WHERE status <> 'pending' GROUP BY 1, 2, 3;
