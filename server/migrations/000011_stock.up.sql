-- The append-only stock ledger. A NULL truck_user_id is the shop.
CREATE TABLE stock_movements (
    company_id      uuid NOT NULL,
    id              bigint GENERATED ALWAYS AS IDENTITY,
    catalog_part_id uuid NOT NULL,
    truck_user_id   uuid,
    kind            text NOT NULL CHECK (kind IN ('receipt', 'transfer', 'count', 'use', 'return')),
    quantity        numeric(14, 3) NOT NULL,
    -- The catalog cost when a part was used; its return has the same value.
    unit_cost_cents bigint,
    job_id          uuid,
    -- No foreign key: the movements of a removed part stay in the ledger.
    part_usage_id   uuid,
    note            text NOT NULL DEFAULT '',
    user_id         uuid NOT NULL,
    moved_at        timestamptz NOT NULL,
    PRIMARY KEY (company_id, catalog_part_id, id),
    FOREIGN KEY (company_id, catalog_part_id) REFERENCES catalog_parts,
    FOREIGN KEY (company_id, truck_user_id) REFERENCES users,
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON stock_movements (company_id, part_usage_id) WHERE part_usage_id IS NOT NULL;
CREATE INDEX ON stock_movements (company_id, catalog_part_id, moved_at) WHERE kind = 'count';

-- The ledger's sum per part and location. Only the trigger below writes it.
CREATE TABLE stock_levels (
    company_id      uuid NOT NULL,
    catalog_part_id uuid NOT NULL,
    truck_user_id   uuid,
    quantity        numeric(14, 3) NOT NULL,
    UNIQUE NULLS NOT DISTINCT (company_id, catalog_part_id, truck_user_id)
);

CREATE FUNCTION add_movement_to_stock_level() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stock_levels (company_id, catalog_part_id, truck_user_id, quantity)
    VALUES (NEW.company_id, NEW.catalog_part_id, NEW.truck_user_id, NEW.quantity)
    ON CONFLICT (company_id, catalog_part_id, truck_user_id)
        DO UPDATE SET quantity = stock_levels.quantity + excluded.quantity;
    RETURN NULL;
END $$;

CREATE TRIGGER add_movement_to_stock_level AFTER INSERT ON stock_movements
    FOR EACH ROW EXECUTE FUNCTION add_movement_to_stock_level();
