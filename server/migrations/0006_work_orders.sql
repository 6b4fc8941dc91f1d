CREATE TYPE "public"."work_order_action" AS ENUM('created', 'assigned', 'directed', 'started', 'closed');--> statement-breakpoint
CREATE TYPE "public"."work_order_status" AS ENUM('open', 'assigned', 'in_progress', 'closed');--> statement-breakpoint
CREATE TABLE "work_order_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"work_order_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" "work_order_action" NOT NULL,
	"payload" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "work_order_events_in_order" UNIQUE("work_order_id","version")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "work_orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"number" text GENERATED ALWAYS AS ('WO-' || seq::text) STORED NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"location_text" text,
	"category_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"assignee_id" uuid,
	"status" "work_order_status" DEFAULT 'open' NOT NULL,
	"closing_note" text,
	"source_request_id" uuid,
	"requester_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"words" "tsvector" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "work_orders_seq_unique" UNIQUE("seq"),
	CONSTRAINT "work_orders_one_for_a_request" UNIQUE("source_request_id"),
	CONSTRAINT "work_orders_assigned_unless_open" CHECK ("work_orders"."status" = 'closed' or ("work_orders"."status" = 'open') = ("work_orders"."assignee_id" is null)),
	CONSTRAINT "work_orders_closed_with_a_note" CHECK (("work_orders"."status" = 'closed') = ("work_orders"."closing_note" is not null))
);
--> statement-breakpoint
ALTER TABLE "work_order_events" ADD CONSTRAINT "work_order_events_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_events" ADD CONSTRAINT "work_order_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_orders_unclosed_of_unit" ON "work_orders" USING btree ("unit_id","seq") WHERE "work_orders"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "work_orders_unclosed_of_assignee" ON "work_orders" USING btree ("assignee_id","seq") WHERE "work_orders"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "work_orders_closed_of_unit" ON "work_orders" USING btree ("unit_id","seq") WHERE "work_orders"."status" = 'closed';--> statement-breakpoint
CREATE INDEX "work_orders_closed_of_assignee" ON "work_orders" USING btree ("assignee_id","seq") WHERE "work_orders"."status" = 'closed';--> statement-breakpoint
CREATE INDEX "work_orders_closed_of_category" ON "work_orders" USING btree ("unit_id","category_id","seq") WHERE "work_orders"."status" = 'closed';--> statement-breakpoint
CREATE INDEX "work_orders_words" ON "work_orders" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON work_order_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER closed_is_read_only BEFORE UPDATE OR DELETE ON work_orders
FOR EACH ROW WHEN (OLD.status = 'closed') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION is_order_history_ended(of_order uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM work_order_events WHERE work_order_id = of_order AND action = 'closed');
--> statement-breakpoint
CREATE TRIGGER nothing_after_closing BEFORE INSERT ON work_order_events
FOR EACH ROW WHEN (is_order_history_ended(NEW.work_order_id)) EXECUTE FUNCTION refuse_change();
