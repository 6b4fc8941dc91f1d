CREATE TYPE "public"."media_kind" AS ENUM('photo', 'video');--> statement-breakpoint
CREATE TYPE "public"."media_owner_type" AS ENUM('request', 'work_order');--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"owner_type" "media_owner_type",
	"owner_id" uuid,
	"position" integer,
	"kind" "media_kind" NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_s" integer,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "media_in_order" UNIQUE("owner_id","owner_type","position"),
	CONSTRAINT "media_attached_wholly" CHECK (num_nulls("media"."owner_type", "media"."owner_id", "media"."position") in (0, 3))
);
--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_unattached" ON "media" USING btree ("uploaded_at") WHERE "media"."owner_id" is null;