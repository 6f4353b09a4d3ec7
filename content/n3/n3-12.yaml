words:
  商品:
    - merchandise | barang dagangan | ရောင်းကုန်
    - 店[みせ] を 開[あ]ける 前[まえ] に、棚[たな] に 商品[しょうひん] を 並[なら]べる。: Before opening the shop, we set out the merchandise on the shelves.
  交換:
    - exchange; replacement | penukaran | လဲလှယ်ခြင်း
    - 大[おお]きい サイズ と 交換[こうかん]して もらえます か。: Could you exchange it for a bigger size?
  種類:
    - kind; variety | jenis | အမျိုးအစား
    - この 店[みせ] は パン の 種類[しゅるい] が 多[おお]い。: This shop has many kinds of bread.
  会員:
    - member | anggota | အသင်းဝင်
    - 会員[かいいん] に なる と、カード が もらえます。: You get a card when you become a member.
  流行る:
    - to be in fashion; to go around | sedang tren; mewabah | ခေတ်စားသည်
    - 今年[ことし] は 短[みじか]い コート が 流行[はや]って いる。: Short coats are in fashion this year.
  販売:
    - selling | penjualan | ရောင်းချခြင်း
    - チケット は 十時[じゅうじ] から 販売[はんばい]します。: We will sell tickets from ten o'clock.
  保証:
    - guarantee | garansi; jaminan | အာမခံချက်
    - この 時計[とけい] には 三年[さんねん] の 保証[ほしょう] が 付[つ]いて いる。: This watch comes with a three-year guarantee.
  特徴:
    - distinctive feature | ciri khas | ထူးခြားချက်
    - この 洗濯機[せんたくき] の 特徴[とくちょう] は、音[おと] が 静[しず]か な こと です。: The distinctive feature of this washing machine is its quietness.
  セール:
    - bargain sale | obral | လျှော့ဈေးပွဲ
    - 冬[ふゆ] の セール で 靴[くつ] を 安[やす]く 買[か]った。: I got shoes cheap in the winter sale.
  手頃:
    - affordable; handy | terjangkau; pas | သင့်တင့်သော
    - 学生[がくせい] でも 買[か]える 手頃[てごろ] な 値段[ねだん] です。: It is an affordable price, even for a student.
  価格:
    - price (formal) | harga (formal) | ဈေးနှုန်း
    - 原料[げんりょう] の 価格[かかく] が また 上[あ]がった。: The price of raw materials has risen again.
  配達:
    - delivery | pengantaran | အရောက်ပို့ခြင်း
    - 冷蔵庫[れいぞうこ] は 土曜日[どようび] に 配達[はいたつ]して ください。: Please deliver the fridge on Saturday.
  機能:
    - function | fungsi; fitur | လုပ်ဆောင်ချက်
    - この カメラ は 機能[きのう] が 多[おお]すぎて、覚[おぼ]えられない。: This camera has too many functions to remember.
  使用:
    - use (formal) | pemakaian | အသုံးပြုခြင်း
    - 一度[いちど] 使用[しよう]した 商品[しょうひん] は 交換[こうかん]できません。: Goods that have been used cannot be exchanged.
  豊富:
    - plentiful | melimpah | ပေါများကြွယ်ဝသော
    - 色[いろ] も サイズ も 豊富[ほうふ] で、迷[まよ]って しまう。: Colours and sizes are so plentiful that I can't decide.
  定価:
    - list price | harga resmi | သတ်မှတ်ဈေး
    - 定価[ていか] より 二千円[にせんえん] 安[やす]く 買[か]えた。: I got it for 2,000 yen below the list price.
  小包:
    - parcel | paket pos | ပါဆယ်ထုပ်
    - 郵便局[ゆうびんきょく] から 母[はは] に 小包[こづつみ] を 送[おく]った。: I sent my mother a parcel from the post office.
  欠点:
    - shortcoming | kekurangan | အားနည်းချက်
    - いい かばん だ が、重[おも]い の が 欠点[けってん] だ。: It is a good bag, but its weight is a shortcoming.
  価値:
    - worth; value | nilai | တန်ဖိုး
    - 高[たか]い けれど、この 辞書[じしょ] は 買[か]う 価値[かち] が ある。: It is expensive, but this dictionary is worth buying.
  高級:
    - luxury; high-class | mewah | အဆင့်မြင့်
    - 一度[いちど] 高級[こうきゅう] な ホテル に 泊[と]まって みたい。: I'd like to stay in a luxury hotel just once.
  半額:
    - half price | setengah harga | တစ်ဝက်ဈေး
    - 夜[よる] 八時[はちじ] に なる と、弁当[べんとう] が 半額[はんがく] に なる。: At eight in the evening, the boxed meals go to half price.
  宅配便:
    - courier service | jasa kurir | အိမ်အရောက်ပို့ ဝန်ဆောင်မှု
    - 重[おも]い 荷物[にもつ] は 宅配便[たくはいびん] で 送[おく]ります。: I'll send the heavy luggage by courier.
  比較:
    - comparison | perbandingan | နှိုင်းယှဉ်ခြင်း
    - 三[みっ]つ の 店[みせ] の 価格[かかく] を 比較[ひかく]した。: I made a comparison of prices at three shops.
  取り寄せる:
    - to order in | memesan dari jauh | မှာယူသည်
    - 店[みせ] に ない 本[ほん] を 取[と]り寄[よ]せて もらった。: I had them order in a book that wasn't in the shop.
  上等:
    - of fine quality | bermutu tinggi | အကောင်းစား
    - お客[きゃく] さん には 上等[じょうとう] な お茶[ちゃ] を 出[だ]す。: We serve fine tea to guests.
  有料:
    - charged for | berbayar | အခပေးရသော
    - 袋[ふくろ] は 有料[ゆうりょう] で、一枚[いちまい] 五円[ごえん] です。: There is a charge for bags of five yen each.
  包装:
    - wrapping | pembungkusan | ထုပ်ပိုးခြင်း
    - プレゼント な ので、きれい に 包装[ほうそう]して ください。: It's a present, so please wrap it nicely.
  選択:
    - selection; choice | pemilihan | ရွေးချယ်ခြင်း
    - 配達[はいたつ] の 時間[じかん] を 一[ひと]つ 選択[せんたく]して ください。: Please select one delivery time.
  勧める:
    - to recommend | menyarankan | တိုက်တွန်းသည်
    - 店員[てんいん] に 勧[すす]められて、新[あたら]しい 型[かた] を 買[か]った。: I bought the new model because the assistant recommended it.
  粗末:
    - shabby; careless | seadanya; sembarangan | ညံ့ဖျင်းသော; အလေးမထားသော
    - 若[わか]い 時[とき] は 粗末[そまつ] な 家[いえ] に 住[す]んで いた。: When I was young, I lived in a shabby house.
  送料:
    - shipping charge | ongkos kirim | ပို့ခ
    - 北海道[ほっかいどう] まで の 送料[そうりょう] は いくら です か。: How much is shipping to Hokkaido?
  在庫:
    - stock | stok | လက်ကျန်ပစ္စည်း
    - 倉庫[そうこ] に 在庫[ざいこ] が ある か、調[しら]べて きます。: I'll go and see whether we have stock in the warehouse.
  評判:
    - reputation | reputasi | နာမည်သတင်း
    - あの 店[みせ] は 親切[しんせつ] で、評判[ひょうばん] が いい。: That shop is helpful and has a good reputation.
  見比べる:
    - to compare by eye | melihat dan membandingkan | ယှဉ်ကြည့်သည်
    - 二枚[にまい] の 写真[しゃしん] を 並[なら]べて 見比[みくら]べた。: I put the two photos side by side and compared them.
  最も:
    - most (formal) | paling (formal) | အ…ဆုံး (အရေးသုံး)
    - 一年[いちねん] で 最[もっと]も 客[きゃく] が 多[おお]い の は 十二月[じゅうにがつ] だ。: The month with the most customers is December.
  税込み:
    - tax included | termasuk pajak | အခွန်အပါအဝင်
    - 千円[せんえん] の 商品[しょうひん] は、税込[ぜいこ]み で 千百円[せんひゃくえん] です。: A 1,000-yen item is 1,100 yen with tax included.
  売り切れ:
    - sold out | habis terjual | ရောင်းကုန်သွားခြင်း
    - 人気[にんき] の ケーキ は 昼[ひる] には もう 売[う]り切[き]れ だった。: The popular cake was already sold out by noon.
  広告:
    - advertisement | iklan | ကြော်ငြာ
    - 新聞[しんぶん] の 広告[こうこく] で セール を 知[し]った。: I learnt of the sale from a newspaper advertisement.
  破れる:
    - to get torn | sobek | စုတ်ပြဲသည်
    - 紙[かみ] の 袋[ふくろ] が 破[やぶ]れて、りんご が 落[お]ちた。: The paper bag tore and the apples fell out.
  多少:
    - somewhat | sedikit banyak | အနည်းနဲ့အများ
    - 色[いろ] は 写真[しゃしん] と 多少[たしょう] 違[ちが]う こと が あります。: The colour may differ somewhat from the photo.
  会計:
    - paying the bill; accounts | pembayaran; akuntansi | ငွေရှင်းခြင်း; စာရင်းကိုင်ခြင်း
    - お 会計[かいけい] は あちら の レジ で お願[ねが]いします。: Please pay at the till over there.
  新品:
    - brand-new item | barang baru | ပစ္စည်းအသစ်
    - 新品[しんぴん] の 自転車[じてんしゃ] が 一週間[いっしゅうかん] で 壊[こわ]れた。: My brand-new bicycle broke in a week.
  看板:
    - signboard | papan nama | ဆိုင်းဘုတ်
    - 屋根[やね] に 赤[あか]い 看板[かんばん] が ある 店[みせ] です。: It is the shop with a red signboard on the roof.
  欠ける:
    - to chip; to be lacking | gompal; kurang | ပဲ့သည်; လိုနေသည်
    - 硬[かた]い 物[もの] を かんで、歯[は] が 欠[か]けた。: I bit something hard and my tooth chipped.
  たった:
    - a mere | cuma | မျှသာ
    - この シャツ、たった 五百円[ごひゃくえん] だった んだ。: This shirt was a mere 500 yen.
  領収書:
    - formal receipt | kuitansi | ငွေလက်ခံပြေစာ
    - 会社[かいしゃ] の 名前[なまえ] で 領収書[りょうしゅうしょ] を 書[か]いて ください。: Please make out a receipt in my company's name.
  本物:
    - the real thing | barang asli | အစစ်
    - この 紙[かみ] の 花[はな] は 本物[ほんもの] の ように 見[み]える。: These paper flowers look like the real thing.
  商店街:
    - shopping street | jalan pertokoan | ဈေးဆိုင်တန်း
    - 駅[えき] の 前[まえ] の 商店街[しょうてんがい] で 肉[にく] と 野菜[やさい] を 買[か]う。: I buy meat and vegetables in the shopping street by the station.
  試す:
    - to try out | menjajal | စမ်းကြည့်သည်
    - 買[か]う 前[まえ] に、この ペン を 試[ため]して も いい です か。: May I try out this pen before I buy it?
  ずらり:
    - in a long row | berderet-deret | တန်းစီလျက်
    - 売[う]り場[ば] に テレビ が ずらり と 並[なら]んで いる。: Televisions stand in a long row on the sales floor.
  返品:
    - returning goods | retur barang | ပစ္စည်းပြန်အပ်ခြင်း
    - レシート が あれば、返品[へんぴん]できます。: You can return it if you have the receipt.
  偽物:
    - a fake | barang palsu | အတု
    - 安[やす]すぎる と 思[おも]ったら、やはり 偽物[にせもの] だった。: I thought it was too cheap, and sure enough it was a fake.
  行列:
    - long queue; procession | antrean panjang; arak-arakan | လူတန်းရှည်
    - ラーメン の 店[みせ] の 前[まえ] に 長[なが]い 行列[ぎょうれつ] が できて いる。: A long queue has formed outside the ramen shop.
  手に入れる:
    - to get hold of | memperoleh | လက်ဝယ်ရယူသည်
    - 三時間[さんじかん] 並[なら]んで、やっと チケット を 手[て]に入[い]れた。: After queuing for three hours, I finally got hold of a ticket.
  同様:
    - just the same as | sama halnya | အလားတူ
    - 一回[いっかい] しか 着[き]て いない ので、新品[しんぴん] 同様[どうよう] です。: I've worn it only once, so it is as good as new.
kanji:
  商:
    - trade | berdagang | ကုန်သွယ်
    - You <stand> on tired <legs> in the <frame> of a stall, your <mouth> calling out all day. That is <trade>.
  交:
    - cross; mingle | bersilang; bergaul | ဖြတ်ယှက်; ရောနှော
    - At the party <father> wears a pot <lid> as a hat and goes off to <mingle>.
  種:
    - seed; kind | benih; jenis | မျိုးစေ့; အမျိုးအစား
    - The <rice stalk> bends because it is <heavy> with <seed>.
  流:
    - flow | mengalir | စီးဆင်း
    - A <lid> and a <triangle> of rice fall in the <water>, and down the <river> they <flow>.
  配:
    - distribute | membagikan | ဝေငှ
    - Instead of keeping the <sake jar> to <oneself>, it is better to <distribute>.
  級:
    - grade; rank | tingkat | အဆင့်
    - The farther a <thread> will <extend to> without snapping, the higher its <grade>.
  等:
    - equal; class | setara; kelas | ညီမျှ; အတန်းအစား
    - In the <temple> fence, every pole of <bamboo> is cut <equal>.
  選:
    - choose | memilih | ရွေးချယ်
    - One <oneself> wants left, another <oneself> wants right. To go down the <road> <together>, they must <choose>.
  判:
    - judge | menilai | ဆုံးဖြတ်
    - Cut the melon in <half> with a <knife> and you can <judge>.
  最:
    - most | paling | အ…ဆုံး
    - To reach up and <take> the <sun> is to dare the <most>.
  領:
    - territory | wilayah | နယ်မြေ
    - Wherever the king's <head> turns and gives a <command> is his <territory>.
  列:
    - row | deretan | အတန်း
    - The cook takes a <knife> to a fish <skeleton> and lays the bones in a <row>.
  様:
    - manner; honoured person | keadaan; yang terhormat | ပုံပန်း; လူကြီးမင်း
    - A <sheep> sips <water> under a <tree> in a very lordly <manner>.
grammar:
  bakari-de-naku:
    means: not only … but also | bukan hanya … tetapi juga | သာမက … လည်း
    formation: noun or plain form (な-adjective + な) + ばかり で なく … も
    explain: ばかり で なく says that the first thing is not the whole story, and adds a second, usually with も. The two point the same way, both good or both bad. It is a little more formal than だけ で なく.
    mistake:
      wrong: この 机[つくえ] は 頑丈[がんじょう] だ ばかり で なく、軽[かる]い。
      right: この 机[つくえ] は 頑丈[がんじょう] な ばかり で なく、軽[かる]い。
      why: A な-adjective takes な before ばかり.
    neighbour:
      〜ばかり: Alone, ばかり means "nothing but". で なく cancels that limit.
    examples:
      - この 店[みせ] は 安[やす]い <ばかり で なく>、種類[しゅるい] も 豊富[ほうふ] だ。: This shop is not only cheap but also has plenty of variety.
      - 子供[こども] <ばかり で なく>、大人[おとな] の 間[あいだ] でも 流行[はや]って いる。: It is popular not only with children but also among adults.
      - 配達[はいたつ] が 遅[おく]れた <ばかり で なく>、箱[はこ] も 破[やぶ]れて いた。: Not only was the delivery late, but the box was torn too.
    exercises:
      - choose:
          値段[ねだん] <ばかり> で なく、品質[ひんしつ] も 比較[ひかく]しよう。: Let's compare not only price but quality too.
        wrong:
          しか: しか cannot come before で なく.
          だらけ: だらけ means "covered in".
      - choose:
          この 町[まち] は <静[しず]か な> ばかり で なく、買[か]い物[もの] にも 便利[べんり] だ。: This town is not only quiet but also handy for shopping.
        wrong:
          静[しず]か だ: だ changes to な before ばかり.
          静[しず]か に: に makes an adverb.
      - order:
          <肉[にく] / ばかり / で なく / 野菜[やさい] も> 食[た]べ なさい。: Eat not only meat but vegetables too.
      - spot:
          彼[かれ] は 英語[えいご] ばかり <で> なく、日本語[にほんご] も 話[はな]せる。: He speaks not only English but also Japanese.
        error: に
        why: The pattern comes from ではない, so it has で.
  wa-mochiron:
    means: not to mention; of course … and also | sudah tentu … juga | မပြောနဲ့ … တောင်
    formation: noun + は もちろん … も
    explain: は もちろん gives the obvious case first, then adds a less expected one with も. If you swap the two, the sentence sounds absurd.
    mistake:
      wrong: 彼[かれ] は 難[むずか]しい 漢字[かんじ] は もちろん、ひらがな も 読[よ]める。
      right: 彼[かれ] は ひらがな は もちろん、難[むずか]しい 漢字[かんじ] も 読[よ]める。
      why: The obvious case comes first.
    neighbour:
      〜ばかり で なく: ばかり で なく simply adds. は もちろん says that the first goes without saying.
    examples:
      - 現金[げんきん] <は もちろん>、カード も 使[つか]えます。: You can use cash, of course, and cards too.
      - あの 店[みせ] は 週末[しゅうまつ] <は もちろん>、平日[へいじつ] も 行列[ぎょうれつ] が できる。: That shop has queues on weekdays, not to mention weekends.
      - 販売[はんばい] <は もちろん>、修理[しゅうり] も して います。: We sell them, of course, and we also do repairs.
    exercises:
      - choose:
          日本[にほん] は <もちろん>、海外[かいがい] にも 送[おく]れます。: We can ship within Japan, of course, and abroad too.
        wrong:
          むしろ: むしろ prefers one thing to another.
          たった: たった goes before a small number.
      - choose:
          味[あじ] は もちろん、サービス <も> いい 店[みせ] だ。: The food is good, of course, and so is the service.
        wrong:
          を: An adjective takes no object.
          しか: しか needs a negative.
      - order:
          <昼[ひる] は / もちろん / 夜中[よなか] も / 開[あ]いて います>。: We are open in the daytime, of course, and in the middle of the night too.
      - spot:
          会員[かいいん] <は> もちろん、その 家族[かぞく] も 利用[りよう]できる。: Members can use it, of course, and so can their families.
        error: の
        why: The set phrase is は もちろん.
  muke:
    means: aimed at; made for | ditujukan untuk | အတွက် ရည်ရွယ်ထားတဲ့
    forms: 向[む]け
    formation: noun + 向[む]け の + noun, or 向[む]け に + verb
    explain: 向[む]け names the people or market that something was designed for. It takes の before a noun and に before a verb.
    mistake:
      wrong: これ は 子供[こども] 向[む]け 本[ほん] の です。
      right: これ は 子供[こども] 向[む]け の 本[ほん] です。
      why: の goes between 向[む]け and the noun that it describes.
    neighbour:
      〜向[む]き: 向[む]き means that it happens to suit someone. 向[む]け means that it was made for them.
    examples:
      - これ は 外国人[がいこくじん] <向[む]け> の 新聞[しんぶん] です。: This is a newspaper aimed at foreigners.
      - この 工場[こうじょう] では 海外[かいがい] <向[む]け> に 車[くるま] を 作[つく]って いる。: This factory makes cars for the overseas market.
      - 会員[かいいん] <向[む]け> の セール は 明日[あした] から だ。: The sale for members starts tomorrow.
    exercises:
      - choose:
          学生[がくせい] <向[む]け> の 安[やす]い アパート を 探[さが]して いる。: I am looking for a cheap flat aimed at students.
        wrong:
          だらけ: だらけ would mean "crawling with students".
          がち: がち shows a tendency.
      - choose:
          この 本[ほん] は 子供[こども] 向[む]け <に> 書[か]かれた。: This book was written for children.
        wrong:
          の: の needs a noun after it.
          を: The readers are not the object.
      - order:
          これ は <女性[じょせい] / 向[む]け の / 雑誌[ざっし] / です>。: This is a magazine aimed at women.
      - spot:
          大人[おとな] 向[む]け <の> 映画[えいが] を 見[み]た。: I saw a film aimed at adults.
        error: を
        why: 向[む]け takes の before a noun.
  ni-shite-wa:
    means: for a …; considering that | untuk ukuran | အနေနဲ့ဆိုရင် (ထင်တာနဲ့မတူ)
    formation: noun or plain verb + に して は
    explain: に して は states a fact, and then something that you would not expect from it. The fact is specific, such as "500 yen" or "a first try", and not a scale such as "price".
    mistake:
      wrong: この ワイン は 値段[ねだん] に して は おいしい。
      right: この ワイン は 五百円[ごひゃくえん] に して は おいしい。
      why: に して は needs a specific fact. With 値段[ねだん], use の わりに.
    neighbour:
      〜わりに: わりに also follows adjectives and scale words such as age and price.
    examples:
      - 千円[せんえん] <に して は>、上等[じょうとう] な シャツ だ。: It is a fine shirt for 1,000 yen.
      - 日曜日[にちようび] <に して は>、客[きゃく] が 少[すく]ない ね。: There aren't many customers for a Sunday.
      - 十年[じゅうねん] 使[つか]った <に して は>、傷[きず] が ない。: It has no scratches, considering that it was used for ten years.
    exercises:
      - choose:
          初[はじ]めて に <して は>、上手[じょうず] に 包装[ほうそう]できた ね。: You wrapped it well for a first try.
        wrong:
          従[したが]って: に 従[したが]って means "in accordance with".
          ついて: に ついて means "about".
      - choose:
          二月[にがつ] に して は <暖[あたた]かい> です ね。: It's warm for February, isn't it?
        wrong:
          暖[あたた]かく: The adverb form cannot come before です.
          暖[あたた]かくて: The て form cannot come before です.
      - spot:
          <新品[しんぴん]> に して は 汚[よご]れて いる。: It is dirty for something brand-new.
        error: 新品[しんぴん] な
        why: A noun comes directly before に して は.
      - order:
          弟[おとうと] は <小学生[しょうがくせい] に / して は / 背[せ] が / 高[たか]い>。: My brother is tall for a primary school child.
  ni-tsuki-per:
    means: per; for each | per; setiap | တစ်ခုလျှင်
    forms: つき
    formation: number with counter + に つき
    explain: After a quantity, に つき gives a rate, as on price lists and notices. On signs it can also give a reason, as in "closed for repairs". In conversation, people just say the quantity.
    mistake:
      wrong: 卵[たまご] は 一人[ひとり] に ついて 二[ふた]つ まで です。
      right: 卵[たまご] は 一人[ひとり] に つき 二[ふた]つ まで です。
      why: A notice gives a rate with に つき. に ついて is read as "about".
    neighbour:
      〜ずつ: ずつ follows the amount given out. に つき follows the unit that it is counted against.
    examples:
      - 駐車場[ちゅうしゃじょう] は 一時間[いちじかん] <に つき> 三百円[さんびゃくえん] です。: Parking is 300 yen per hour.
      - 半額[はんがく] の 商品[しょうひん] は、一人[ひとり] <に つき> 一[ひと]つ まで です。: Half-price goods are limited to one per person.
      - 荷物[にもつ] 一個[いっこ] <に つき>、送料[そうりょう] が かかります。: There is a shipping charge for each package.
    exercises:
      - choose:
          コピー は 一枚[いちまい] に <つき> 十円[じゅうえん] です。: Copies are ten yen per sheet.
        wrong:
          とって: に とって gives a point of view.
          従[したが]って: に 従[したが]って means "in accordance with".
      - choose:
          一回[いっかい] <に> つき 五百円[ごひゃくえん] いただきます。: We charge 500 yen per use.
        wrong:
          を: The set phrase is に つき.
          が: The unit is not the subject.
      - order:
          包装[ほうそう] は <一[ひと]つ / に つき / 百円[ひゃくえん] / です>。: Wrapping is 100 yen per item.
      - spot:
          本[ほん] は 一人[ひとり] に <つき> 五冊[ごさつ] まで 借[か]りられる。: Up to five books may be borrowed per person.
        error: つく
        why: The form is fixed as に つき.
  tsuide-ni:
    means: while you are at it | sekalian | ရင်းနဲ့ တစ်လက်စတည်း
    forms: ついでに
    formation: dictionary or た form, noun + の → + ついでに
    explain: The first half is your main purpose, and the second is a small extra that you fit in on the same occasion. The two need not happen at the same moment.
    mistake:
      wrong: 散歩[さんぽ] ついでに の、手紙[てがみ] を 出[だ]した。
      right: 散歩[さんぽ] の ついでに、手紙[てがみ] を 出[だ]した。
      why: の goes between the noun and ついでに.
    neighbour:
      〜ながら: ながら is two actions at once. ついでに uses one errand as the chance for another.
    examples:
      - 買[か]い物[もの] の <ついでに>、小包[こづつみ] を 出[だ]して きた。: I posted the parcel while I was out shopping.
      - コンビニ に 行[い]く <ついでに>、牛乳[ぎゅうにゅう] も 買[か]って きて。: Get some milk too while you're at the convenience store.
      - 東京[とうきょう] へ 出張[しゅっちょう]した <ついでに>、友人[ゆうじん] に 会[あ]った。: I saw a friend while I was in Tokyo on business.
    exercises:
      - choose:
          銀行[ぎんこう] へ 行[い]った <ついでに>、商店街[しょうてんがい] に 寄[よ]った。: Since I was going to the bank anyway, I dropped by the shopping street.
        wrong:
          くせに: くせに reproaches.
          ながら: ながら cannot follow the た form.
      - choose:
          掃除[そうじ] <の> ついでに、電池[でんち] も 交換[こうかん]した。: While I was cleaning, I changed the batteries too.
        wrong:
          を: A noun takes の before ついでに.
          な: 掃除[そうじ] is not a な-adjective.
      - order:
          <駅[えき] まで / 来[き]た / ついでに>、切符[きっぷ] を 買[か]って おこう。: While I'm here at the station, I'll buy my ticket.
      - spot:
          自分[じぶん] の 弁当[べんとう] を <作[つく]る> ついでに、弟[おとうと] の も 作[つく]った。: While making my own lunch, I made my brother's too.
        error: 作[つく]って
        why: ついでに follows the dictionary or た form.
passages:
  returns:
    title: Delivery and returns | Pengiriman dan retur | ပစ္စည်းပို့ခြင်းနဲ့ ပြန်အပ်ခြင်း
    lines:
      - ¶ いつも ご 利用[りよう] いただき、ありがとうございます。: Thank you for shopping with us.
      - 今月[こんげつ] から、配達[はいたつ] と 返品[へんぴん] の ルール が 変[か]わります。: Our delivery and returns rules change from this month.
      - ¶ 送料[そうりょう] は、一回[いっかい] の 注文[ちゅうもん] に つき 六百円[ろっぴゃくえん] です。: Shipping is 600 yen per order.
      - ただし、会員[かいいん] の お客様[きゃくさま] は、税込[ぜいこ]み 五千円[ごせんえん] 以上[いじょう] の 注文[ちゅうもん] なら 無料[むりょう] です。: For members, however, it is free on orders of 5,000 yen or more including tax.
      - ¶ 商品[しょうひん] が 欠[か]けて いたり 破[やぶ]れて いたり した 場合[ばあい] は、新品[しんぴん] と 交換[こうかん]します。: If an item is chipped or torn, we will exchange it for a new one.
      - 定価[ていか] の 商品[しょうひん] は もちろん、セール の 商品[しょうひん] も 同様[どうよう] です。: This applies to full-price goods, of course, and to sale goods too.
      - 在庫[ざいこ] が ない 時[とき] は、お金[かね] を お 返[かえ]し します。: If we have no stock, we will refund you.
      - ¶ 「色[いろ] が 好[す]き ではない」 など の 理由[りゆう] で 返品[へんぴん]できる の は、使用[しよう]して いない 定価[ていか] の 商品[しょうひん] だけ です。: Only unused, full-price goods can be returned for reasons such as not liking the colour.
      - この 場合[ばあい]、宅配便[たくはいびん] の 料金[りょうきん] は お客様[きゃくさま] に 払[はら]って いただきます。: In that case, we ask you to pay the courier's charge.
      - 買[か]い物[もの] の ついでに 商店街[しょうてんがい] の 店[みせ] へ お 持[も]ち に なれば、料金[りょうきん] は かかりません。: There is no charge if you bring it to our shop in the shopping street while you are out.
    questions:
      - ask: 会員[かいいん] が 千円[せんえん] の 皿[さら] を 三枚[さんまい] 一緒[いっしょ] に 注文[ちゅうもん]します。送料[そうりょう] は いくら です か。
        right: 六百円[ろっぴゃくえん]
        wrong:
          - 千二百円[せんにひゃくえん]
          - 千八百円[せんはっぴゃくえん]
          - 無料[むりょう]
        evidence: 3
      - ask: 返品[へんぴん] も 交換[こうかん] も できない の は どれ です か。
        right: セール で 買[か]った、色[いろ] が 嫌[きら]い な シャツ
        wrong:
          - セール で 買[か]った、初[はじ]め から 欠[か]けて いた 皿[さら]
          - 定価[ていか] で 買[か]った、まだ 着[き]て いない シャツ
          - 定価[ていか] で 買[か]った、初[はじ]め から 破[やぶ]れて いた 袋[ふくろ]
        evidence: 8
dialogues:
  chipped-pot:
    title: The chipped pot | Panci yang gompal | ပဲ့နေတဲ့ အိုး
    scene: shop
    lines:
      - (ani) すみません。昨日[きのう] 買[か]った なべ な んです が、箱[はこ] を 開[あ]けたら、ふた が 欠[か]けて いた んです。: Excuse me. It's about this pot I bought yesterday. When I opened the box, the lid was chipped.
      - (man) 大変[たいへん] 失礼[しつれい]しました。在庫[ざいこ] を 調[しら]べます。……同[おな]じ 白[しろ] は 売[う]り切[き]れ です ね。取[と]り寄[よ]せる と、一週間[いっしゅうかん] かかります。: I am very sorry. I'll check our stock. … The same white one is sold out. It will take a week to order in.
      - (ani) 困[こま]った なあ。明日[あした]、友達[ともだち] が 六人[ろくにん] 来[く]る んです。: Oh dear. I have six friends coming tomorrow.
      - (man) 黒[くろ] なら、すぐ 交換[こうかん]できます。それから、こちら の 赤[あか]い の は レストラン 向[む]け で、軽[かる]い ばかり で なく、とても 頑丈[がんじょう] です よ。: I can exchange it for a black one right now. And this red one is made for restaurants. It's not only light but very sturdy.
      - (ani) レストラン 向[む]け に して は 手頃[てごろ] です ね。でも、うち の 棚[たな] には 入[はい]りません。色[いろ] が 違[ちが]う だけ の ほう に します。: It's affordable for a restaurant pot. But it won't fit on my shelf. I'll take the one that differs only in colour.
      - (man) かしこまりました。ついでに お 皿[さら] は いかが です か。今日[きょう] だけ 半額[はんがく] です。: Certainly. How about some plates while you're here? They're half price today only.
      - (ani) あ、そう だ。うち には お 皿[さら] が たった 二枚[にまい] しか ない んです。五枚[ごまい] ください。: Oh, that's right. I have only two plates at home. Five, please.
      - (man) ありがとうございます。今度[こんど] は 一枚[いちまい] ずつ、一緒[いっしょ] に 確認[かくにん]しましょう。: Thank you. This time, let's check them together, one by one.
    questions:
      - ask: アニ さん は なべ を どう します か。
        right: 黒[くろ]い なべ と 交換[こうかん]する
        wrong:
          - 赤[あか]い なべ と 交換[こうかん]する
          - 白[しろ]い なべ を 取[と]り寄[よ]せる
          - 返品[へんぴん]して お金[かね] を もらう
        evidence: 5
      - ask: レストラン 向[む]け の なべ の 問題[もんだい] は 何[なん] です か。
        right: 大[おお]きすぎる こと
        wrong:
          - 値段[ねだん] が 高[たか]い こと
          - 在庫[ざいこ] が ない こと
          - 重[おも]すぎる こと
        evidence: 5
checked: 一週間[いっしゅうかん] 一回[いっかい] 間[あいだ] 開[あ]いて 三百円[さんびゃくえん] 一個[いっこ] 六百円[ろっぴゃくえん] 千八百円[せんはっぴゃくえん] 何[なん]
