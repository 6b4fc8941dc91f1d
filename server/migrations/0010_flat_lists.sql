DROP INDEX "stock_balances_warehouse_id_index";--> statement-breakpoint
ALTER TABLE "stock_balances" ADD COLUMN "critical_share" numeric;--> statement-breakpoint
CREATE INDEX "requests_seq_index" ON "requests" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "stock_critical" ON "stock_balances" USING btree ("warehouse_id","critical_share","product_id") WHERE critical_share is not null;--> statement-breakpoint

CREATE FUNCTION set_critical_share() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.critical_share := (SELECT coalesce(NEW.on_hand / nullif(critical_level, 0), 0) FROM products
                         WHERE id = NEW.product_id AND NEW.on_hand <= critical_level);
  RETURN NEW;
END $$;

CREATE TRIGGER follows_level BEFORE INSERT OR UPDATE ON stock_balances
FOR EACH ROW EXECUTE FUNCTION set_critical_share();

UPDATE stock_balances SET on_hand = on_hand;

-- The lock puts a new level wholly before or after each posting, also one that makes a first balance.
-- It runs as its owner, so that whoever may change products needs no right to the balances.
CREATE FUNCTION apply_critical_level() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  LOCK stock_balances IN SHARE ROW EXCLUSIVE MODE;
  UPDATE stock_balances SET on_hand = on_hand WHERE product_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER level_changed AFTER UPDATE ON products
FOR EACH ROW WHEN (NEW.critical_level <> OLD.critical_level) EXECUTE FUNCTION apply_critical_level();
