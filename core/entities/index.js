import AlertCoverage from "./alertCoverage.js";
import AlertMatch from "./alertMatch.js";
import AlertRecord from "./alertRecord.js";
import DeletedTemplate from "./deletedTemplate.js";
import Document from "./document.js";
import Equipment from "./equipment.js";
import Implementation from "./implementation.js";
import LateWork from "./lateWork.js";
import Movement from "./movement.js";
import NonConformity from "./nonConformity.js";
import Organization from "./organization.js";
import Plan from "./plan.js";
import ProcedureRun from "./procedureRun.js";
import ProcedureTemplate from "./procedureTemplate.js";
import Site from "./site.js";
import ThermalReport from "./thermalReport.js";
import Ticket from "./ticket.js";
import Trip from "./trip.js";
import User from "./user.js";
import Vehicle from "./vehicle.js";
import WorkOrder from "./workOrder.js";

export const ENTITIES = {
  Organization,
  User,
  Site,
  Equipment,
  Ticket,
  WorkOrder,
  LateWork,
  AlertRecord,
  AlertMatch,
  AlertCoverage,
  ProcedureTemplate,
  DeletedTemplate,
  ProcedureRun,
  Plan,
  ThermalReport,
  Movement,
  NonConformity,
  Implementation,
  Vehicle,
  Trip,
  Document,
};
