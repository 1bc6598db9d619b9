#!/usr/bin/env node
import { Command } from "commander";
import { Rejection } from "../core/change/rejection.js";
import createOrg from "./commands/createOrg.js";
import importAlerts from "./commands/importAlerts.js";
import resetPassword from "./commands/resetPassword.js";
import start from "./commands/start.js";
import { HttpError, UsageError } from "./errors.js";

const program = new Command("medequip").description("Medical Equipment Maintenance");
for (const addCommand of [start, createOrg, resetPassword, importAlerts]) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected =
    error.syscall || [UsageError, HttpError, Rejection].some((kind) => error instanceof kind);
  console.error(isExpected ? `medequip: ${error.message}` : error);
  process.exit(1);
}
