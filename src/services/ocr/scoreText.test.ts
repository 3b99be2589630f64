import { scoreText } from './scoreText';

// The misread texts are excerpts of Tesseract's output for a page in another script.
describe('scoreText', () => {
  test.each([
    ['one word', 'Invoice'],
    ['English prose', 'If it is not paid by the end of May, we add a fee to the total.'],
    ['French prose', "Il y a un délai de trente jours à compter de la date d'achat."],
    ['Spanish prose', 'El pago de la factura se realiza en un plazo de treinta días.'],
    ['a receipt', 'GV WHL MLK 007874235 F 3.48 N\nBNLS CHKN 2.1 lb @ 4.28 8.99\nTOTAL 12.47'],
    ['a table of numbers', 'Qty Price\n2 x 14.50 29.00\n12 0.99 11.88\n400 0.05 20.00'],
    ['Chinese', '最高洗涤温度 30°C'],
    ['Japanese', 'コーヒーの請求書をお送りします。'],
    ['Korean', '영수증을 보관해 주십시오'],
    ['Hindi', 'कृपया इस रसीद को अपने पास रखें, यह ही आप के भुगतान का प्रमाण है'],
  ])('accepts %s', (_description, text) => {
    expect(scoreText(text).isPlausible).toBe(true);
  });

  test.each([
    ['no text', ''],
    ['digits without a word', '2027 1 5\n1,200'],
    ['Korean read as Latin', 'A BE £9\nAL?\nHEY EXE\n2\nFFT olde EA\nEX FT BoE\nAe\n. EA'],
    ['Devanagari read as Latin', 'gd fagi FE)\n|\ngga:\narn |\naa: af |\n§: mE'],
    ['Devanagari read as Chinese', '件 Kq 3 H 市作认 aiK H 立 1'],
    ['Latin read as Korean', '408\n고. 바 데60( 110)\n기) 바가\n100 80\n레'],
  ])('rejects %s', (_description, text) => {
    expect(scoreText(text).isPlausible).toBe(false);
  });

  test.each([
    ['Korean', '제1과목 : 부동산학개론', '刘 1 动号 : 早君奶加川号'],
    ['Chinese', '洗涤说明\n最高洗涤温度 30°C', '3 1 BR\nio J 30° C'],
    ['Hindi', 'स्वतन्त्रता और समानता\nबुद्धि और अन्तरात्मा', 'STFA TAA IR FHA\ngfg SiR'],
  ])('scores %s above its misreading', (_language, correctText, misreadText) => {
    expect(scoreText(correctText).score).toBeGreaterThan(scoreText(misreadText).score);
  });
});
