// Invented rows of the regulator's two CSV files, written the way that it writes them.
const ENFORCEMENT = {
  CO_SEQ_DOSSIE_INVESTIG_MED: 70001,
  NU_PROCESSO: "25351000001202400",
  NU_CNPJ: "00000000000353",
  NO_RAZAO_SOCIAL: "AGENCIA NACIONAL DE VIGILANCIA SANITARIA",
  CO_TIPO_PRODUTO: 8,
  DS_TIPO_PRODUTO: "Dispositivos Médicos",
  CO_RISCO: 20,
  DS_RISCO_PRODUTO: "Risco II",
  TOTAL_MEDIDA_CAUTELAR: 1,
  NO_EMPRESA_INVESTIGADA: "AURORA CIRÚRGICA LTDA",
  NU_CNPJ_EMPRESA_INVESTIGADA: "00000000000434",
  CO_ASSUNTO: "70000",
  DT_PUBLICACAO_MEDIDA: "02/07/2024 00:00:00",
  CO_ACAO_FISCALIZACAO: 1,
  CO_ATIVIDADE_FISCALIZACAO: "",
  DT_PUBLICACAO: "02/07/2024 00:00:00",
  PRODUTOS_CONCATENADOS: "",
  DS_ACAO_FISCALIZACAO: "Suspensão",
  DS_ATIVIDADE_FISCALIZACAO: "Uso",
  ACAO_ATIVIDADE: "",
  PRODUTO: "CÂNULA AURORA",
  REGISTRO: "",
  DT_CARGA_ETL: "11/02/2026 00:00:01",
};

const REGISTER = {
  NUMERO_REGISTRO_CADASTRO: "89999990001",
  NUMERO_PROCESSO: "25351000002202400",
  NOME_TECNICO: "Bomba de Infusão",
  CLASSE_RISCO: "III",
  NOME_COMERCIAL: "BOMBA AURORA",
  CNPJ_DETENTOR_REGISTRO_CADASTRO: "00000000000191",
  DETENTOR_REGISTRO_CADASTRO: "EXEMPLO MÉDICA LTDA",
  NOME_FABRICANTE: "NORDLICHT MEDIZIN GMBH",
  NOME_PAIS_FABRIC: "ALEMANHA",
  DT_PUB_REGISTRO_CADASTRO: "03/02/2015",
  VALIDADE_REGISTRO_CADASTRO: "VIGENTE",
  DT_ATUALIZACAO_DADO: "11/02/2026 19:00:00",
};

const quoted = (value) => (typeof value === "string" && value ? `"${value}"` : value);

/** Each row overrides some columns. Text is written byte for byte, so "\x96" is Windows-1252's dash. */
const csvOf = (defaults, write) => (rows) => {
  const lines = rows.map((row) =>
    Object.values({ ...defaults, ...row })
      .map(write)
      .join(";"),
  );
  return Buffer.from([Object.keys(defaults).join(";"), ...lines, ""].join("\r\n"), "latin1");
};

export const enforcementCsv = csvOf(ENFORCEMENT, quoted);
export const registerCsv = csvOf(REGISTER, String);
