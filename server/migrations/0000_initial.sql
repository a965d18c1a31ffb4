CREATE TABLE "pin_codes" (
	"device_key" integer PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer,
	"staff_id" uuid,
	"admin_id" uuid,
	"api_key_id" uuid,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "booking_keys" (
	"operator_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"status" text NOT NULL,
	"public_key" text NOT NULL,
	"private_key" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "booking_keys_operator_id_number_pk" PRIMARY KEY("operator_id","number")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"operator_id" uuid NOT NULL,
	"code" text NOT NULL,
	"route_id" text NOT NULL,
	"from_order" integer NOT NULL,
	"to_order" integer NOT NULL,
	"travel_date" date NOT NULL,
	"key_id" text NOT NULL,
	"signature" text NOT NULL,
	"status" text NOT NULL,
	"redeemed_by" integer,
	"redeemed_at_serial" integer,
	"route_code" text NOT NULL,
	"route_name" text NOT NULL,
	"from_name" text NOT NULL,
	"to_name" text NOT NULL,
	"passenger_name" text NOT NULL,
	"search_text" text NOT NULL,
	"request_id" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bookings_operator_id_code_pk" PRIMARY KEY("operator_id","code"),
	CONSTRAINT "bookings_request" UNIQUE("operator_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"message" text NOT NULL,
	"details" json DEFAULT '{}'::json NOT NULL,
	"money" json,
	"device_id" text,
	"trip_id" uuid,
	"raised_at" timestamp with time zone DEFAULT now() NOT NULL,
	"settled" json,
	CONSTRAINT "flags_cause" UNIQUE("operator_id","kind","cause")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"operator_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"id" text NOT NULL,
	"pass" json,
	"number_key" text,
	"search_text" text,
	CONSTRAINT "passes_operator_id_id_pk" PRIMARY KEY("operator_id","id"),
	CONSTRAINT "passes_number" UNIQUE("operator_id","number_key")
);
--> statement-breakpoint
CREATE TABLE "route_versions" (
	"operator_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"id" text NOT NULL,
	"route" json,
	CONSTRAINT "route_versions_operator_id_id_version_pk" PRIMARY KEY("operator_id","id","version")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"operator_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"id" text NOT NULL,
	"group_id" text,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"summary" json NOT NULL,
	"search_text" text NOT NULL,
	"sort_key" text NOT NULL,
	CONSTRAINT "routes_operator_id_id_pk" PRIMARY KEY("operator_id","id")
);
--> statement-breakpoint
CREATE TABLE "settings_versions" (
	"operator_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"settings" json NOT NULL,
	CONSTRAINT "settings_versions_operator_id_version_pk" PRIMARY KEY("operator_id","version")
);
--> statement-breakpoint
CREATE TABLE "admins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "admins_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"hint" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"email" text NOT NULL,
	"token_hash" text NOT NULL,
	"invited_by" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_token" UNIQUE("token_hash"),
	CONSTRAINT "invitations_email" UNIQUE("operator_id","email")
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"code_key" text NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"config_version" integer DEFAULT 1 NOT NULL,
	"profile_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "operators_code" UNIQUE("code_key")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"admin_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "merchants" (
	"operator_id" uuid NOT NULL,
	"qr_text" text,
	"callback_secret" text NOT NULL,
	CONSTRAINT "merchants_operator_id_pk" PRIMARY KEY("operator_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"operator_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"device_key" integer NOT NULL,
	"device_id" text NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"qr_text" text NOT NULL,
	"merchant" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_operator_id_ref_pk" PRIMARY KEY("operator_id","ref")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "receipts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator_id" uuid NOT NULL,
	"transaction_id" text NOT NULL,
	"ref" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"overdue" boolean DEFAULT false NOT NULL,
	"outcome" text NOT NULL,
	CONSTRAINT "receipts_once" UNIQUE("operator_id","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "ticket_references" (
	"operator_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"device_key" integer NOT NULL,
	"serial" integer NOT NULL,
	CONSTRAINT "ticket_references_operator_id_ref_device_key_serial_pk" PRIMARY KEY("operator_id","ref","device_key","serial")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"operator_id" uuid NOT NULL,
	"id" text NOT NULL,
	"model" text NOT NULL,
	"app_version" text NOT NULL,
	"last_staff_id" uuid NOT NULL,
	"linked_at" timestamp with time zone NOT NULL,
	"relinked_at" timestamp with time zone,
	"revoked_at" timestamp with time zone,
	"last_heard_at" timestamp with time zone,
	"config_version" integer DEFAULT 0 NOT NULL,
	"backlog" integer DEFAULT 0 NOT NULL,
	"ticket_count" integer DEFAULT 0 NOT NULL,
	"first_serial" integer,
	"last_serial" integer,
	"gaps_unchecked" boolean DEFAULT false NOT NULL,
	"skewed_since" date,
	CONSTRAINT "devices_identity" UNIQUE("operator_id","id")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"staff_id" text NOT NULL,
	"staff_id_key" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"search_text" text NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"credential_version" integer DEFAULT 1 NOT NULL,
	"standing_version" integer DEFAULT 0 NOT NULL,
	"last_sign_in_at" timestamp with time zone,
	CONSTRAINT "staff_sign_in" UNIQUE("operator_id","staff_id_key")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"day" date NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"currency" text NOT NULL,
	"route_id" text NOT NULL,
	"vehicle_no" text NOT NULL,
	"staff_id" text NOT NULL,
	"route_code" text NOT NULL,
	"route_name" text NOT NULL,
	"staff_name" text NOT NULL,
	"passengers" bigint NOT NULL,
	"expenses" bigint NOT NULL,
	"sales_tickets" bigint NOT NULL,
	"sales_qty" bigint NOT NULL,
	"sales_amount" bigint NOT NULL,
	"cash_paid_tickets" bigint NOT NULL,
	"cash_paid_qty" bigint NOT NULL,
	"cash_paid_amount" bigint NOT NULL,
	"ewallet_paid_tickets" bigint NOT NULL,
	"ewallet_paid_qty" bigint NOT NULL,
	"ewallet_paid_amount" bigint NOT NULL,
	"pass_paid_tickets" bigint NOT NULL,
	"pass_paid_qty" bigint NOT NULL,
	"pass_paid_amount" bigint NOT NULL,
	"prebooked_paid_tickets" bigint NOT NULL,
	"prebooked_paid_qty" bigint NOT NULL,
	"prebooked_paid_amount" bigint NOT NULL,
	"adult_tickets" bigint NOT NULL,
	"adult_qty" bigint NOT NULL,
	"adult_amount" bigint NOT NULL,
	"child_tickets" bigint NOT NULL,
	"child_qty" bigint NOT NULL,
	"child_amount" bigint NOT NULL,
	"concession_tickets" bigint NOT NULL,
	"concession_qty" bigint NOT NULL,
	"concession_amount" bigint NOT NULL,
	"luggage_tickets" bigint NOT NULL,
	"luggage_qty" bigint NOT NULL,
	"luggage_amount" bigint NOT NULL,
	"prebooked_tickets" bigint NOT NULL,
	"prebooked_qty" bigint NOT NULL,
	"prebooked_amount" bigint NOT NULL,
	"void_tickets" bigint NOT NULL,
	"void_amount" bigint NOT NULL,
	"duplicates" bigint NOT NULL,
	"unprinted" bigint NOT NULL,
	"mistakes" bigint NOT NULL,
	"rev" integer NOT NULL,
	"config_version" integer NOT NULL,
	"on_board" integer NOT NULL,
	"current_stage_order" smallint NOT NULL,
	"locked_below_order" smallint NOT NULL,
	"status" text NOT NULL,
	"direction" text NOT NULL,
	"search_text" text NOT NULL,
	"notes" text NOT NULL,
	"first_serial" integer,
	"last_serial" integer,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "audits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"trip_id" uuid,
	"kind" text NOT NULL,
	"staff_name" text,
	"details" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cash_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"cash_sales" bigint NOT NULL,
	"expenses" bigint NOT NULL,
	"counted" bigint NOT NULL,
	"day" date NOT NULL,
	"first_serial" integer,
	"last_serial" integer,
	"voids" integer NOT NULL,
	"duplicates" integer NOT NULL,
	"unprinted" integer NOT NULL,
	"currency" text NOT NULL,
	"staff_id" text NOT NULL,
	"staff_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"type_id" text NOT NULL,
	"type_name" text NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"trip_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"on_board" integer NOT NULL,
	"head_count" smallint NOT NULL,
	"stage_order" smallint NOT NULL,
	"inspector" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "itineraries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"stages" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"rev" integer NOT NULL,
	"received_on" date NOT NULL,
	CONSTRAINT "pings_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"device_key" integer NOT NULL,
	"serial" integer NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"rev" integer NOT NULL,
	"sale_id" integer NOT NULL,
	"duplicates" integer NOT NULL,
	"from_order" smallint NOT NULL,
	"to_order" smallint NOT NULL,
	"qty" smallint NOT NULL,
	"needs_reconciliation" boolean NOT NULL,
	"printed" boolean NOT NULL,
	"voided" boolean NOT NULL,
	"type" text NOT NULL,
	"payment" text NOT NULL,
	"payment_ref" text,
	"mistake" text,
	"void_reason" text,
	CONSTRAINT "tickets_device_key_serial_pk" PRIMARY KEY("device_key","serial")
);
--> statement-breakpoint
CREATE TABLE "trip_books" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_key" integer NOT NULL,
	"book" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"device_key" integer NOT NULL,
	"rev" integer NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pin_codes" ADD CONSTRAINT "pin_codes_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_admin_id_admins_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."admins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_keys" ADD CONSTRAINT "booking_keys_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_versions" ADD CONSTRAINT "route_versions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings_versions" ADD CONSTRAINT "settings_versions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admins" ADD CONSTRAINT "admins_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_admins_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."admins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_admin_id_admins_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."admins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchants" ADD CONSTRAINT "merchants_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_last_staff_id_staff_id_fk" FOREIGN KEY ("last_staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_by_staff" ON "tokens" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "bookings_by_time" ON "bookings" USING btree ("operator_id","created_at");--> statement-breakpoint
CREATE INDEX "bookings_by_day" ON "bookings" USING btree ("operator_id","travel_date");--> statement-breakpoint
CREATE INDEX "flags_open" ON "flags" USING btree ("operator_id","raised_at") WHERE "flags"."settled" is null;--> statement-breakpoint
CREATE INDEX "passes_by_version" ON "passes" USING btree ("operator_id","version");--> statement-breakpoint
CREATE INDEX "receipts_by_ref" ON "receipts" USING btree ("operator_id","ref");--> statement-breakpoint
CREATE INDEX "receipts_in_order" ON "receipts" USING btree ("operator_id","id");--> statement-breakpoint
CREATE INDEX "receipts_unticketed" ON "receipts" USING btree ("operator_id","outcome") WHERE "receipts"."outcome" <> 'ticketed';--> statement-breakpoint
CREATE INDEX "trips_by_day" ON "trips" USING btree ("operator_id","day","started_at","id");--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("operator_id","route_code","vehicle_no","id") WHERE "trips"."status" = 'open';--> statement-breakpoint
CREATE INDEX "audits_by_time" ON "audits" USING btree ("operator_id","at","id");--> statement-breakpoint
CREATE INDEX "cash_ups_by_day" ON "cash_ups" USING btree ("operator_id","day","at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_trip" ON "expenses" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "inspections_by_trip" ON "inspections" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "pings_by_received_on" ON "pings" USING btree ("received_on");