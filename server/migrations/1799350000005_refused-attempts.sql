-- Up Migration

-- A post can be held up for any length of time, so these never expire.
CREATE TABLE refused_attempts (
    order_id uuid,
    attempt_id uuid,
    refusal json NOT NULL,
    PRIMARY KEY (order_id, attempt_id)
);

-- A subquery would miss a refusal that was committed while its statement waited
-- for the order's id. A VOLATILE function takes a new snapshot, and sees it.
CREATE FUNCTION refusal_of(uuid, uuid) RETURNS json
LANGUAGE plpgsql VOLATILE STRICT AS $$
BEGIN
    RETURN (SELECT refusal FROM refused_attempts WHERE order_id = $1 AND attempt_id = $2);
END
$$;
