// The Portuguese that lists of serials are written in, without accents.
const anyOf = (words) => new RegExp(`^(?:${words.trim().split(/\s+/).join("|")})$`);

/** Words that only introduce or join items. */
export const FILLER = anyOf(`
  e ou and o os as de do dos da das com no nos n ns sn nr num numeros? series? seriais serial
  seguintes? sao afetad[oa]s? envolvid[oa]s? unidades? equipamentos? apenas somente entre`);

/** Words after which comes the name of a model, not a serial. */
export const NAMES_A_MODEL = anyOf("modelo catalogo cat codigo cod ref referencia pn");

export const JOINS_A_RANGE = anyOf("a ao ate to ~");

/** Words that make a list mean more, less or other than its items, even in a label. */
export const QUALIFIES = anyOf(`
  tod[oa]s? all qualquer quaisquer vari[oa]s divers[oa]s outr[oa]s demais etc alguns algumas mais
  anex[oa]s? ver vide veja consult\\w+ conforme mapa carta planilha tabela
  lotes? lot lots batch vers(?:ao|oes) version software firmware sw rev revisao
  acima abaixo partir desde ate antes apos depois diante anterior(?:es)? posterior(?:es)?
  superior(?:es)? inferior(?:es)? maior(?:es)? menor(?:es)? subsequentes? intervalos? faixas?
  inici\\w+ comec\\w+ termin\\w+ final finais fim prefixos? sufixos? digitos? contendo formato
  primeir[oa]s? ultim[oa]s? fabricad[oa]s? fabricacao produzid[oa]s? datas? validade
  nao nenhum exceto excecao exclu\\w+ inclu\\w+ exemplos? ex como parcial na nd udi gtin ean
  codigos catalogos referencias`);

export const MEANS_ALL = anyOf("tod[oa]s all qualquer");

/** Words that can stand beside "all" without narrowing it. */
export const BESIDE_ALL = anyOf(`
  a para lotes? vers(?:ao|oes) software modelos? produtos? itens item dispositivos? sistemas?
  aplicave(?:l|is) aplica se estao foram comercializad[oa]s distribuid[oa]s fabricad[oa]s
  importad[oa]s instalad[oa]s impactad[oa]s brasil mercado numbers? serials lots?`);

export const EXCEPTION =
  /\b(?:exceto|excetuando|excluindo|exce[çc][ãa]o|salvo|except|n[ãa]o (?:s[ãa]o |est[ãa]o |foram )?afetad)/i;
export const UPWARD_AFTER =
  /^(?:(?:e|ou) (?:acima|superior|posterior|maior|subsequente)|em diante)/;
export const UPWARD_BEFORE = /\ba partir d[eoa](?: (?:numero|serie|de|n|no))*$/;
