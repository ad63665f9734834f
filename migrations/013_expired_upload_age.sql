-- Lets a job delete old rows. The default also serves a 1.0.0 process that is still running during an upgrade.
ALTER TABLE expired_uploads ADD expired_at timestamptz(3) NOT NULL DEFAULT now();
