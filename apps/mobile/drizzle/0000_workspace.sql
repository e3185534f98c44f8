CREATE TABLE `encounters` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `encounters_by_patient` ON `encounters` (`patient_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `lab_panels` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`analytes` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lab_panels_by_patient` ON `lab_panels` (`patient_id`,`date`,`time`,`created_at`);--> statement-breakpoint
CREATE TABLE `patients` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`label_key` text NOT NULL,
	`birth_year` integer NOT NULL,
	`sex` text NOT NULL,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`last_activity_at` text NOT NULL,
	`next_recall_date` text
);
--> statement-breakpoint
CREATE INDEX `patients_by_label` ON `patients` (`label_key`);--> statement-breakpoint
CREATE INDEX `patients_by_activity` ON `patients` (`last_activity_at`,`label_key`);--> statement-breakpoint
CREATE INDEX `patients_by_recall` ON `patients` ("next_recall_date" is null,`next_recall_date`,`label_key`);--> statement-breakpoint
CREATE INDEX `patients_by_creation` ON `patients` (`created_at`);--> statement-breakpoint
CREATE TABLE `scores` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`calculator_id` text NOT NULL,
	`calculator_version` text NOT NULL,
	`inputs` text NOT NULL,
	`sources` text NOT NULL,
	`result` real NOT NULL,
	`band` text NOT NULL,
	`as_of` text NOT NULL,
	`computed_at` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scores_by_patient` ON `scores` (`patient_id`,`as_of`,`computed_at`);--> statement-breakpoint
CREATE TABLE `assessments` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`procedure_date` text NOT NULL,
	`prep_adequate` integer NOT NULL,
	`complete` integer NOT NULL,
	`polyps` text NOT NULL,
	`usmstf` text NOT NULL,
	`esge` text NOT NULL,
	`differs` integer NOT NULL,
	`rules_version` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `assessments_by_patient` ON `assessments` (`patient_id`,`procedure_date`);--> statement-breakpoint
CREATE TABLE `follow_up_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`assessment_id` text NOT NULL,
	`guideline` text NOT NULL,
	`months` integer NOT NULL,
	`due_date` text NOT NULL,
	`lead_days` integer NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`assessment_id`) REFERENCES `assessments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `follow_up_plans_by_patient` ON `follow_up_plans` (`patient_id`,`status`,`due_date`);--> statement-breakpoint
CREATE UNIQUE INDEX `follow_up_plans_by_assessment` ON `follow_up_plans` (`assessment_id`);--> statement-breakpoint
CREATE INDEX `follow_up_plans_by_due_date` ON `follow_up_plans` (`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `follow_up_plans_by_lead` ON `follow_up_plans` (`status`,`lead_days`,`due_date`);--> statement-breakpoint
CREATE TABLE `audit_events` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`at` text NOT NULL,
	`action` text NOT NULL,
	`step_id` text,
	`note` text,
	FOREIGN KEY (`session_id`) REFERENCES `protocol_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `audit_events_by_session` ON `audit_events` (`session_id`,`position`);--> statement-breakpoint
CREATE TABLE `protocol_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`protocol_id` text NOT NULL,
	`protocol_version` integer NOT NULL,
	`steps` text NOT NULL,
	`started_at` text NOT NULL,
	`closed_at` text,
	FOREIGN KEY (`patient_id`) REFERENCES `patients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `protocol_sessions_by_patient` ON `protocol_sessions` (`patient_id`,`started_at`);--> statement-breakpoint
CREATE TRIGGER next_recall_after_insert AFTER INSERT ON follow_up_plans BEGIN
	UPDATE patients SET next_recall_date = (SELECT min(due_date) FROM follow_up_plans WHERE patient_id = new.patient_id AND status = 'scheduled') WHERE id = new.patient_id;
END;--> statement-breakpoint
CREATE TRIGGER next_recall_after_update AFTER UPDATE ON follow_up_plans BEGIN
	UPDATE patients SET next_recall_date = (SELECT min(due_date) FROM follow_up_plans WHERE patient_id = new.patient_id AND status = 'scheduled') WHERE id = new.patient_id;
END;--> statement-breakpoint
CREATE TRIGGER next_recall_after_delete AFTER DELETE ON follow_up_plans BEGIN
	UPDATE patients SET next_recall_date = (SELECT min(due_date) FROM follow_up_plans WHERE patient_id = old.patient_id AND status = 'scheduled') WHERE id = old.patient_id;
END;--> statement-breakpoint
CREATE TRIGGER audit_events_never_updated BEFORE UPDATE ON audit_events BEGIN
	SELECT RAISE(ABORT, 'Audit events are append-only');
END;--> statement-breakpoint
CREATE TRIGGER audit_events_never_replaced BEFORE INSERT ON audit_events
WHEN EXISTS (SELECT 1 FROM audit_events WHERE id = new.id OR (session_id = new.session_id AND position = new.position)) BEGIN
	SELECT RAISE(ABORT, 'Audit events are append-only');
END;--> statement-breakpoint
CREATE TRIGGER audit_events_deleted_with_session BEFORE DELETE ON audit_events
WHEN EXISTS (SELECT 1 FROM protocol_sessions WHERE id = old.session_id) BEGIN
	SELECT RAISE(ABORT, 'Audit events are append-only');
END;
