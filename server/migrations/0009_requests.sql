CREATE TYPE "public"."request_status" AS ENUM('submitted', 'in_review', 'approved', 'rejected', 'converted', 'done');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('maintenance', 'support', 'leave');--> statement-breakpoint
CREATE TABLE "request_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "request_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"actor_id" uuid,
	"status" "request_status" NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"requester_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"type" "request_type" NOT NULL,
	"status" "request_status" NOT NULL,
	"description" text NOT NULL,
	"facility_id" uuid,
	"location_text" text,
	"leave_start" date,
	"leave_end" date,
	"approver_id" uuid,
	"approver_unit_name" text,
	"document_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_one_for_a_document" UNIQUE("document_id"),
	CONSTRAINT "request_fits_its_type" CHECK (case when type = 'leave'
        then num_nulls(leave_start, leave_end, approver_id, approver_unit_name) = 0
          and leave_start <= leave_end and status in ('submitted', 'approved', 'rejected')
        else num_nulls(facility_id, location_text) = 0 and approver_id is null
          and status <> 'approved' end)
);
--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "request_events_request_id_seq_index" ON "request_events" USING btree ("request_id","seq");--> statement-breakpoint
CREATE INDEX "requests_requester_id_seq_index" ON "requests" USING btree ("requester_id","seq");--> statement-breakpoint
CREATE INDEX "requests_of_a_unit" ON "requests" USING btree ("unit_id","seq") WHERE type <> 'leave';--> statement-breakpoint
CREATE INDEX "requests_approver_id_seq_index" ON "requests" USING btree ("approver_id","seq");--> statement-breakpoint
CREATE INDEX "requests_standing_leave" ON "requests" USING btree ("requester_id","leave_end") WHERE "requests"."type" = 'leave' and "requests"."status" <> 'rejected';--> statement-breakpoint
CREATE INDEX "requests_unfinished" ON "requests" USING btree ("requester_id") WHERE "requests"."status" in ('submitted', 'in_review', 'converted');--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE requests ADD CONSTRAINT leave_never_overlaps
EXCLUDE USING gist (requester_id WITH =, daterange(leave_start, leave_end, '[]') WITH &&)
WHERE (type = 'leave' AND status <> 'rejected');
--> statement-breakpoint
ALTER TABLE work_orders ADD CONSTRAINT work_orders_source_request
FOREIGN KEY (source_request_id) REFERENCES requests (id);
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON request_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
