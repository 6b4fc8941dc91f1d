CREATE TYPE "public"."document_kind" AS ENUM('document', 'leave');--> statement-breakpoint
CREATE TYPE "public"."document_status" AS ENUM('pending', 'signed', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."signature_result" AS ENUM('signed', 'rejected', 'failed', 'timeout');--> statement-breakpoint
CREATE TABLE "approval_listings" (
	"document_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"waiting" boolean DEFAULT true NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "approval_listings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "approval_listings_document_id_approver_id_pk" PRIMARY KEY("document_id","approver_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "document_kind" NOT NULL,
	"title" text NOT NULL,
	"details" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"submitted_by" uuid NOT NULL,
	"approver_ids" uuid[] NOT NULL,
	"status" "document_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "signature_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "signature_records_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"document_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"result" "signature_result" NOT NULL,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	"txn" uuid,
	"started_at" timestamp (3) with time zone,
	"phone" text,
	"signer_serial" text,
	"signed_text" text,
	"provider_txn_id" text,
	"operator_code" text,
	"operator_reply" text,
	"signature_blob" text,
	"certificates" text[],
	CONSTRAINT "one_record_an_attempt" UNIQUE("txn"),
	CONSTRAINT "signed_with_a_signature" CHECK (("signature_records"."result" = 'signed') = ("signature_records"."signature_blob" is not null))
);
--> statement-breakpoint
CREATE TABLE "signing_attempts" (
	"txn" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"signer_serial" text NOT NULL,
	"signed_text" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"call_at" timestamp (3) with time zone NOT NULL,
	"calls" integer DEFAULT 0 NOT NULL,
	"ticket" jsonb,
	CONSTRAINT "one_attempt_a_person" UNIQUE("approver_id")
);
--> statement-breakpoint
ALTER TABLE "approval_listings" ADD CONSTRAINT "approval_listings_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_listings" ADD CONSTRAINT "approval_listings_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_records" ADD CONSTRAINT "signature_records_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_records" ADD CONSTRAINT "signature_records_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signing_attempts" ADD CONSTRAINT "signing_attempts_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signing_attempts" ADD CONSTRAINT "signing_attempts_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "approval_listings_approver_id_waiting_seq_index" ON "approval_listings" USING btree ("approver_id","waiting","seq");--> statement-breakpoint
CREATE INDEX "documents_that_can_expire" ON "documents" USING btree ("expires_at") WHERE "documents"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "signature_records_document_id_seq_index" ON "signature_records" USING btree ("document_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "one_signature_an_approver" ON "signature_records" USING btree ("document_id","approver_id") WHERE "signature_records"."result" = 'signed';--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signature_records
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER content_is_fixed
BEFORE UPDATE OF kind, title, details, sha256, size_bytes, submitted_by, created_at OR DELETE OR TRUNCATE ON documents
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER decision_is_final BEFORE UPDATE ON documents
FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change();
