words:
  対応:
    - handling; response | penanganan; tanggapan | ကိုင်တွယ်ဖြေရှင်းခြင်း
    - 店員[てんいん] が 苦情[くじょう] に 丁寧[ていねい] に 対応[たいおう]した。: The assistant handled the complaint politely.
  配送:
    - shipping; delivery | pengiriman barang | ကုန်ပစ္စည်း ပို့ဆောင်ခြင်း
    - 大[おお]きな 家具[かぐ] は 無料[むりょう] で 配送[はいそう]します。: We deliver large furniture free of charge.
  売り切れる:
    - to sell out | habis terjual | ရောင်းကုန်သည်
    - 人気[にんき] の 弁当[べんとう] は 昼[ひる] までに 売[う]り切[き]れる。: The popular bentos sell out by noon.
  欠陥:
    - defect | cacat produk | ချို့ယွင်းချက်
    - 新[あたら]しい 車[くるま] の ブレーキ に 欠陥[けっかん] が 見[み]つかった。: A defect was found in the new car's brakes.
  お得:
    - good value | hemat; menguntungkan | တန်သော
    - 三[みっ]つ まとめて 買[か]う と お得[とく] です よ。: It is better value if you buy three together.
  発売:
    - release for sale | peluncuran produk | စတင်ရောင်းချခြင်း
    - 新[あたら]しい ゲーム は 来月[らいげつ] 発売[はつばい]される。: The new game will be released next month.
  購入:
    - purchase | pembelian | ဝယ်ယူခြင်း
    - チケット は インターネット で 購入[こうにゅう]できます。: Tickets can be purchased online.
  品切れ:
    - out of stock | stok habis | ပစ္စည်းပြတ်ခြင်း
    - その サイズ は 品切[しなぎ]れ で、 来週[らいしゅう] 入[はい]ります。: That size is out of stock and will come in next week.
  消費者:
    - consumer | konsumen | စားသုံးသူ
    - 消費者[しょうひしゃ] は 安[やす]くて 安全[あんぜん] な 食品[しょくひん] を 求[もと]めて いる。: Consumers want cheap, safe food.
  取り扱う:
    - to deal in; to handle | menjual; menangani | ရောင်းဝယ်သည်; ကိုင်တွယ်သည်
    - この 店[みせ] では お酒[さけ] は 取[と]り扱[あつか]って いません。: This shop does not carry alcohol.
  顧客:
    - client | pelanggan; klien | ဖောက်သည်
    - 顧客[こきゃく] の 住所[じゅうしょ] を 外部[がいぶ] に 教[おし]えて は いけない。: You must not give clients' addresses to outsiders.
  値引き:
    - price reduction | potongan harga | ဈေးလျှော့ခြင်း
    - 箱[はこ] に 傷[きず] が ある ので、 千円[せんえん] 値引[ねび]きします。: The box is scratched, so we will take 1,000 yen off.
  破格:
    - exceptional (of a price) | luar biasa (harga) | သာမန်မဟုတ်သော (ဈေးနှုန်း)
    - 閉店[へいてん] セール で、 テレビ が 破格[はかく] の 値段[ねだん] で 買[か]えた。: I got a television at an exceptional price in the closing-down sale.
  商店:
    - small shop | toko kecil | ဈေးဆိုင်
    - 駅[えき] の 前[まえ] に 古[ふる]い 商店[しょうてん] が 並[なら]んで いる。: Old shops line the street in front of the station.
  日用品:
    - daily necessities | barang kebutuhan harian | နေ့စဉ်သုံး ပစ္စည်း
    - 洗剤[せんざい] など の 日用品[にちようひん] は 薬局[やっきょく] で 買[か]う。: I buy detergent and other daily necessities at the chemist's.
  売店:
    - kiosk | kios | အရောင်းဆိုင်ငယ်
    - 病院[びょういん] の 売店[ばいてん] で 新聞[しんぶん] を 買[か]った。: I bought a paper at the hospital kiosk.
  値切る:
    - to haggle down | menawar | ဈေးဆစ်သည်
    - 五千円[ごせんえん] の かばん を 値切[ねぎ]って、 四千円[よんせんえん] で 買[か]った。: I haggled a 5,000-yen bag down and bought it for 4,000.
  実物:
    - the actual thing | barang aslinya | ပစ္စည်းအစစ်
    - 実物[じつぶつ] は 写真[しゃしん] より ずっと 小[ちい]さかった。: The actual thing was much smaller than in the photo.
  特色:
    - distinctive character | ciri khas | ထူးခြားသော လက္ခဏာ
    - 地域[ちいき] の 特色[とくしょく] を 生[い]かした お土産[みやげ] を 作[つく]る。: We make souvenirs that draw on the area's distinctive character.
  用途:
    - intended use | kegunaan | အသုံးပြုပုံ
    - 包丁[ほうちょう] は 用途[ようと] に 合[あ]わせて 選[えら]ぶ。: Choose a kitchen knife to suit its intended use.
  無礼:
    - insolent | kurang ajar | ရိုင်းပျသော
    - 店員[てんいん] の 無礼[ぶれい] な 態度[たいど] に 客[きゃく] が 怒[おこ]った。: The customer was angered by the assistant's insolent manner.
  通販:
    - mail order; online shopping | belanja daring | အွန်လိုင်း ဈေးဝယ်ခြင်း
    - 通販[つうはん] で 注文[ちゅうもん]した 靴[くつ] が 届[とど]いた。: The shoes I ordered online have arrived.
  景品:
    - free gift; prize | hadiah promosi | အပိုလက်ဆောင်
    - ポイント を 集[あつ]める と、 景品[けいひん] が もらえる。: Collect points and you get a free gift.
  引き取る:
    - to take back; to collect | mengambil kembali | ပြန်လည် သိမ်းယူသည်
    - 古[ふる]い 冷蔵庫[れいぞうこ] は 店[みせ] が 引[ひ]き取[と]って くれた。: The shop took the old fridge away for me.
  弁償:
    - paying for damage | ganti rugi | လျော်ကြေးပေးခြင်း
    - 借[か]りた カメラ を 壊[こわ]した ので、 弁償[べんしょう]した。: I broke a borrowed camera, so I paid for it.
  休業:
    - temporary closure | tutup sementara | လုပ်ငန်း ခေတ္တပိတ်ခြင်း
    - 工事[こうじ] の ため、 店[みせ] は 一週間[いっしゅうかん] 休業[きゅうぎょう]します。: The shop will be closed for a week for building work.
  店頭:
    - shopfront; in store | bagian depan toko | ဆိုင်ရှေ့မျက်နှာစာ
    - 秋[あき] の 果物[くだもの] が 店頭[てんとう] に 並[なら]んだ。: Autumn fruit has appeared at the front of the shops.
  口コミ:
    - word of mouth; user reviews | ulasan; dari mulut ke mulut | သုံးစွဲသူ မှတ်ချက်; တစ်ဆင့်စကား
    - 店[みせ] の 評判[ひょうばん] が 口[くち]コミ で 広[ひろ]がった。: The restaurant's reputation spread by word of mouth.
  クレーム:
    - customer complaint | komplain pelanggan | ဝယ်သူ၏ တိုင်ကြားချက်
    - 料理[りょうり] が 遅[おそ]い と、 客[きゃく] から クレーム が 来[き]た。: A complaint came from a customer that the food was slow.
  売れ残る:
    - to remain unsold | tidak habis terjual | မရောင်းရဘဲ ကျန်သည်
    - 雨[あめ] で 客[きゃく] が 少[すく]なく、 パン が 売[う]れ残[のこ]った。: Rain kept customers away, and the bread went unsold.
  不当:
    - unjustified | tidak wajar; tidak adil | မတရားသော
    - 不当[ふとう] に 高[たか]い 料金[りょうきん] を 請求[せいきゅう]された。: I was charged an unjustifiably high fee.
  くれぐれも:
    - please be sure to | mohon sungguh-sungguh | ဆက်ဆက် (အထပ်ထပ် မှာကြားရာ၌)
    - くれぐれも お 体[からだ] に 気[き] を つけて ください。: Please be sure to take care of yourself.
  銘柄:
    - named variety (rice, sake) | merek (beras, sake) | ကုန်အမျိုးအမည် (ဆန်၊ အရက်)
    - 米[こめ] は いつも 同[おな]じ 銘柄[めいがら] を 買[か]って いる。: I always buy the same variety of rice.
  特売:
    - special sale | obral | အထူးလျှော့ဈေး ရောင်းချခြင်း
    - 今日[きょう] は 卵[たまご] の 特売[とくばい] が ある。: There is a special sale on eggs today.
  サンプル:
    - sample | sampel | နမူနာ
    - 買[か]う 前[まえ] に 無料[むりょう] の サンプル を 試[ため]した。: I tried a free sample before buying.
  ブランド:
    - brand; designer label | merek ternama | နာမည်ကြီး တံဆိပ်
    - 姉[あね] は 有名[ゆうめい] な ブランド の 財布[さいふ] を 持[も]って いる。: My sister has a purse by a famous brand.
  買い替える:
    - to buy a replacement | membeli pengganti | အသစ်လဲဝယ်သည်
    - 洗濯機[せんたくき] が 壊[こわ]れた ので、 買[か]い替[か]えた。: The washing machine broke, so I bought a replacement.
  販売員:
    - salesperson | pramuniaga | အရောင်းဝန်ထမ်း
    - デパート の 販売員[はんばいいん] に この 靴[くつ] を 勧[すす]められた。: A salesperson at the department store recommended these shoes.
  来店:
    - visit to a shop | kedatangan ke toko | ဆိုင်သို့ လာရောက်ခြင်း
    - また の ご 来店[らいてん] を お 待[ま]ち して おります。: We look forward to your next visit.
  良心的:
    - fair and honest | jujur dan wajar | ရိုးသားမျှတသော
    - この 量[りょう] で 六百円[ろっぴゃくえん] とは、 良心的[りょうしんてき] な 値段[ねだん] だ。: Six hundred yen for this much is a very fair price.
  返金:
    - refund | pengembalian uang | ငွေပြန်အမ်းခြင်း
    - レシート が あれば、 代金[だいきん] を 返金[へんきん]します。: If you have the receipt, we will refund the price.
  要望:
    - request; wish | permintaan; harapan | တောင်းဆိုချက်
    - 客[きゃく] の 要望[ようぼう] を 聞[き]いて、 メニュー を 増[ふ]やした。: We listened to customers' requests and expanded the menu.
  誠意:
    - sincerity | ketulusan | စိတ်ရင်းစေတနာ
    - 誠意[せいい] を 込[こ]めて 謝[あやま]ったら、 許[ゆる]して もらえた。: When I apologised with sincerity, I was forgiven.
  取り合う:
    - to take seriously; to scramble for | menggubris; berebut | အရေးလုပ်သည်; လုကြသည်
    - 何度[なんど] 説明[せつめい]して も、 店[みせ] は 取[と]り合[あ]って くれなかった。: However often I explained, the shop would not take me seriously.
  手違い:
    - mix-up | kekeliruan teknis | စီစဉ်မှု လွဲချော်ခြင်း
    - こちら の 手違[てちが]い で、 予約[よやく] が 入[はい]って いませんでした。: Owing to a mix-up on our side, the booking had not been entered.
  免税:
    - tax exemption | bebas pajak | အခွန်ကင်းလွတ်ခြင်း
    - 空港[くうこう] の この 店[みせ] では、 お酒[さけ] が 免税[めんぜい] に なる。: Alcohol is tax-free at this airport shop.
  衣料:
    - clothing (as goods) | sandang | အဝတ်အထည်
    - 二階[にかい] では シャツ など の 衣料[いりょう] を 売[う]って いる。: Shirts and other clothing are sold on the second floor.
  手厚い:
    - generous and attentive | penuh perhatian | နွေးထွေး စေ့စပ်သော
    - この 店[みせ] は 買[か]った 後[あと] の サービス が 手厚[てあつ]い。: This shop's after-sales service is generous and attentive.
  雑貨:
    - sundries; household goods | pernak-pernik; barang kelontong | ကုန်စုံပစ္စည်း
    - カップ や 鏡[かがみ] など、 かわいい 雑貨[ざっか] を 集[あつ]めて いる。: I collect cute household goods such as cups and mirrors.
  小売:
    - retail | eceran | လက်လီ
    - 小売[こうり] の 価格[かかく] は 店[みせ] が 自由[じゆう] に 決[き]める。: Shops are free to set the retail price.
  言い張る:
    - to insist stubbornly | bersikeras | ဇွတ်ပြောသည်
    - 客[きゃく] は もう 払[はら]った と 言[い]い張[は]った。: The customer insisted that he had already paid.
  問屋:
    - wholesaler | pedagang grosir | လက်ကားဆိုင်
    - 店[みせ] で 使[つか]う 皿[さら] は 問屋[とんや] で まとめて 買[か]う。: We buy the restaurant's plates in bulk from a wholesaler.
  年中無休:
    - open all year | buka sepanjang tahun | ပိတ်ရက်မရှိ
    - この スーパー は 年中無休[ねんじゅうむきゅう] で、 正月[しょうがつ] も やって いる。: This supermarket is open all year, even at New Year.
  包み:
    - wrapped parcel | bungkusan | အထုပ်
    - 包[つつ]み を 開[あ]ける と、 時計[とけい] が 入[はい]って いた。: When I opened the parcel, there was a watch inside.
  特長:
    - strong point | keunggulan | အားသာချက်
    - この 掃除機[そうじき] の 特長[とくちょう] は、 軽[かる]くて 静[しず]か な こと だ。: This vacuum cleaner's strong point is that it is light and quiet.
  安っぽい:
    - cheap-looking | tampak murahan | အပေါစားဆန်သော
    - 高[たか]かった のに、 この 服[ふく] は 安[やす]っぽく 見[み]える。: These clothes were expensive, yet they look cheap.
  大小:
    - large and small | besar kecil | အကြီးအသေး
    - 棚[たな] に 大小[だいしょう] さまざま な 鍋[なべ] が 並[なら]んで いる。: Pots of all sizes, large and small, line the shelf.
  押し付ける:
    - to force on someone | memaksakan | အတင်း ထိုးပေးသည်
    - 要[い]らない 商品[しょうひん] を 客[きゃく] に 押[お]し付[つ]けて は いけない。: You must not force unwanted goods on customers.
  券:
    - voucher; ticket | kupon; karcis | ကူပွန်; လက်မှတ်
    - この 券[けん] を 見[み]せる と、 コーヒー が 無料[むりょう] に なる。: Show this voucher and the coffee is free.
  和菓子:
    - Japanese sweets | kue tradisional Jepang | ဂျပန်ရိုးရာ မုန့်
    - 甘[あま]い 和菓子[わがし] には 濃[こ]い お茶[ちゃ] が 合[あ]う。: Strong tea goes well with Japanese sweets.
kanji:
  凍:
    - freeze | membeku | အေးခဲ
    - A wind full of <ice> blows from the <east>, and the ponds <freeze>.
  故:
    - mishap; cause | musibah; sebab | မတော်တဆမှု; အကြောင်းရင်း
    - An <old> <cane> snaps under its owner and causes a <mishap>.
  浮:
    - float | mengapung | ပေါလောပေါ်
    - In the <water>, a hand like a <claw> holds up the <child> learning to <float>.
  抱:
    - embrace | memeluk | ပွေ့ဖက်
    - Put out each <hand> and <wrap> it round someone in an <embrace>.
  険:
    - steep; risky | terjal; berbahaya | မတ်စောက်; အန္တရာယ်များ
    - High on the <hill>, a <person> peers out of a <tent> with open <mouth> at a drop so <steep>.
  宇:
    - heavens | angkasa | အာကာသ
    - A single <bent pole> props up the biggest <roof> of all, the <heavens>.
  値:
    - price; value | harga; nilai | ဈေးနှုန်း; တန်ဖိုး
    - An honest <person> looks you <straight> in the eye and names the <price>.
  販:
    - sell | menjual | ရောင်းချ
    - Buyers <oppose> your price, but you hold out for one more <shell> when you <sell>.
  違:
    - differ | berbeda | ကွဲပြား
    - Lay out each <tanned hide> along the <road> and see how they all <differ>.
  厚:
    - thick | tebal | ထူ
    - Under a <cliff> that hides the <sun>, a <child> needs a coat that is <thick>.
  押:
    - push | mendorong | တွန်း
    - Put your <hand> on the stuck knight's <armour> and <push>.
  券:
    - ticket | karcis | လက်မှတ်
    - A <husband> with hair like <feelers> uses a <sword> to clip each <ticket>.
  菓:
    - sweets | kue manis | မုန့်ချို
    - Boil sugary <grass> with <fruit> to make <sweets>.
grammar:
  ni-kotaete:
    means: in response to (wishes) | untuk memenuhi (harapan) | တောင်းဆိုချက်ကို ဖြည့်ဆည်း၍
    formation: noun + に 応[こた]えて (before a noun, に 応[こた]える)
    explain: Says that someone acts so as to meet other people's wishes. It follows nouns such as 要望[ようぼう], 期待[きたい] and 声[こえ], and is common in announcements.
    mistake:
      wrong: 天気[てんき] に 応[こた]えて、 服[ふく] を 選[えら]ぶ。
      right: 天気[てんき] に 合[あ]わせて、 服[ふく] を 選[えら]ぶ。
      why: The weather has no wishes to be met.
    neighbour:
      〜に 応[おう]じて: に 応[おう]じて adjusts to a changing condition; に 応[こた]えて grants what people hope for.
    examples:
      - 顧客[こきゃく] の 要望[ようぼう] <に 応[こた]えて>、 夜[よる] の 配送[はいそう] を 始[はじ]めました。: In response to clients' requests, we have begun evening deliveries.
      - 選手[せんしゅ] は みんな の 期待[きたい] <に 応[こた]えて> 優勝[ゆうしょう]した。: The athlete lived up to everyone's hopes and won.
      - 消費者[しょうひしゃ] の 声[こえ] <に 応[こた]える> 商品[しょうひん] を 作[つく]りたい。: We want to make products that answer what consumers ask for.
    exercises:
      - choose:
          客[きゃく] の 希望[きぼう] <に 応[こた]えて>、 小[ちい]さい サイズ を 発売[はつばい]した。: In response to customers' wishes, we released a small size.
        wrong:
          に 反[はん]して: This means “against their wishes”.
          に 比[くら]べて: This makes a comparison.
      - choose:
          親[おや] の 期待[きたい] に <応[こた]える> 結果[けっか] を 出[だ]したい。: I want a result that meets my parents' hopes.
        wrong:
          応[こた]えます: The polite form does not modify a noun.
          応[こた]えない: This would be a result that fails to meet them.
      - spot:
          住民[じゅうみん] の 声[こえ] <に> 応[こた]えて、 駅[えき] に 売店[ばいてん] が できた。: In response to residents' calls, a kiosk opened in the station.
        error: を
        why: The wish that is met is marked with に.
      - order:
          <皆様[みなさま] の / ご 要望[ようぼう] / に / 応[こた]えて>、 年中無休[ねんじゅうむきゅう] に しました。: In response to your requests, we now open all year.
  te-wa-komaru:
    means: I can't have you doing | saya keberatan kalau | အဲဒီလို လုပ်ရင် အခက်တွေ့မယ်
    formation: passive て-form + は 困[こま]る
    explain: Objects to someone's action by saying that it puts you in difficulty. The passive shows that you are the one affected. With 困[こま]ります it is a firm but polite protest.
    mistake:
      wrong: 急[きゅう] に 休[やす]まれる は 困[こま]ります。
      right: 急[きゅう] に 休[やす]まれて は 困[こま]ります。
      why: は follows the て-form here.
    neighbour:
      〜て は いけない: て は いけない states a rule; this pattern complains of the trouble caused, so it can be said to a customer.
    examples:
      - 店[みせ] の 前[まえ] に 車[くるま] を 止[と]め<られて は 困[こま]ります>。: We can't have you parking in front of the shop.
      - 今[いま] に なって 品切[しなぎ]れ だ と 言[い]わ<れて は 困[こま]る>。: I can't have you telling me at this stage that it is out of stock.
      - これ 以上[いじょう] 値切[ねぎ]<られて は 困[こま]ります> よ。: I can't have you beating the price down any further.
    exercises:
      - choose:
          勝手[かって] に 包[つつ]み を <開[あ]けられて> は 困[こま]ります。: We can't have you opening the parcels without asking.
        wrong:
          開[あ]けられる: は needs the て-form before it.
          開[あ]けなくて: This complains about not opening them.
      - choose:
          責任[せきにん] を 押[お]し付[つ]けられて <は 困[こま]る>。: I can't have the responsibility forced on me.
        wrong:
          も かまわない: This says that you do not mind.
          よかった: This says that you are glad.
      - type:
          ここ で たばこ を <吸[す]われて> は 困[こま]ります。: We can't have you smoking here. (Use the passive.)
        from: 吸[す]う
        why: The passive is 吸[す]われる, and its て-form comes before は.
      - order:
          <約束[やくそく] を / 忘[わす]れられて / は / 困[こま]ります>。: I can't have you forgetting your promise.
  ni-shite-mo:
    means: even granting that | kalaupun; sekalipun | ဆိုရင်တောင်
    formation: plain form or noun + に して も
    explain: Accepts a fact or an excuse, then says that it does not justify everything. A criticism or doubt usually follows. Nouns and な-adjectives drop だ.
    mistake:
      wrong: 冗談[じょうだん] だ に して も、 ひどい。
      right: 冗談[じょうだん] に して も、 ひどい。
      why: A noun joins に して も without だ.
    neighbour:
      〜に して は: に して は means “surprisingly, for a …”; に して も concedes a point and still objects.
    examples:
      - 忙[いそが]しい <に して も>、 あの 対応[たいおう] は 無礼[ぶれい] だ。: Even granting that they are busy, that response was insolent.
      - 手違[てちが]い <に して も>、 三回[さんかい] は 多[おお]すぎる。: Even if it was a mix-up, three times is too many.
      - 買[か]い替[か]える <に して も>、 まず 実物[じつぶつ] を 見[み]たい。: Even if we do replace it, I want to see the actual thing first.
    exercises:
      - choose:
          遅[おく]れる <に して も>、 電話[でんわ] ぐらい できる でしょう。: Even if you are going to be late, surely you can phone.
        wrong:
          に つれて: This links two gradual changes.
          おかげで: This gives thanks for a cause.
      - choose:
          いくら <景品[けいひん]> に して も、 これ は 安[やす]っぽい。: Even granting that it is a free gift, this looks cheap.
        wrong:
          景品[けいひん] な: A noun joins directly, without な.
          景品[けいひん] の: A noun joins directly, without の.
      - type:
          わざと では <なかった> に して も、 弁償[べんしょう] は 必要[ひつよう] だ。: Even if it was not on purpose, you have to pay for it.
        from: ありませんでした
        also: ない
        why: Use the plain past before に して も.
      - spot:
          断[ことわ]る <に> して も、 もっと いい 言[い]い方[かた] が ある。: Even if you refuse, there are better ways to put it.
        error: を
        why: The fixed pattern is に して も.
  nimo-hodo-ga-aru:
    means: there is a limit to | sungguh keterlaluan | လွန်လွန်းတယ်
    formation: noun, adjective or dictionary form + にも ほど が ある
    explain: Says angrily that something goes beyond what can be tolerated. It is strong and emotional, so staff never say it to a customer. な-adjectives take neither な nor だ.
    mistake:
      wrong: 失礼[しつれい] な にも ほど が ある。
      right: 失礼[しつれい] にも ほど が ある。
      why: Drop な before にも.
    neighbour:
      〜すぎる: すぎる simply reports excess; this pattern scolds someone for it.
    examples:
      - 客[きゃく] を 笑[わら]う なんて、 無礼[ぶれい] <にも ほど が ある>。: Laughing at a customer! There is a limit to insolence.
      - 配送[はいそう] に 二[に]か月[げつ] も かかる とは、 遅[おそ]い <にも ほど が ある>。: Two months for delivery is outrageously slow.
      - 半額[はんがく] に しろ なんて、 値切[ねぎ]る <にも ほど が ある>。: Demanding half price! There is a limit to haggling.
    exercises:
      - choose:
          冗談[じょうだん] にも <ほど> が ある。 もう やめて くれ。: There is a limit to joking. Stop it now.
        wrong:
          くらい: くらい cannot replace ほど in this fixed phrase.
          ばかり: ばかり is not a noun meaning “limit”.
      - choose:
          連絡[れんらく] も せず に 休[やす]む なんて、 <勝手[かって]> にも ほど が ある。: Taking a day off without telling us is outrageously selfish.
        wrong:
          勝手[かって] な: な is dropped before にも.
          勝手[かって] だ: だ is dropped before にも.
      - spot:
          三時間[さんじかん] も 待[ま]たせる とは、 失礼[しつれい] にも ほど が <ある>。: Keeping someone waiting three hours is outrageously rude.
        error: いる
        why: A limit is not alive, so it takes ある.
      - order:
          <人[ひと] を / ばか に する / にも / ほど が / ある>。: There is a limit to making a fool of people.
  muki-suited:
    means: suited to | cocok untuk | နဲ့ သင့်တော်တဲ့
    forms: 向[む]き
    formation: noun + 向[む]き だ (before a noun, 向[む]き の)
    explain: Says that something is suitable for a kind of person or use by its nature, whether or not it was designed for them. It attaches straight to the noun.
    mistake:
      wrong: この 本[ほん] は 子供[こども] に 向[む]き だ。
      right: この 本[ほん] は 子供[こども] 向[む]き だ。
      why: No particle comes between the noun and 向[む]き.
    neighbour:
      〜向[む]け: 向[む]け names the intended audience; 向[む]き says whom it actually suits.
    examples:
      - この 和菓子[わがし] は 柔[やわ]らかくて、 お年寄[としよ]り <向[む]き> だ。: These sweets are soft and suit elderly people.
      - 夏[なつ] <向[む]き> の 涼[すず]しい 衣料[いりょう] が 店頭[てんとう] に 並[なら]んだ。: Cool clothing suited to summer is now in the shops.
      - 話[はな]す の が 好[す]き な ケン は 販売員[はんばいいん] <向[む]き> だ。: Ken likes talking, so he is suited to sales work.
    exercises:
      - choose:
          この カレー は 辛[から]すぎて、 子供[こども] <向[む]き> ではない。: This curry is too hot to suit children.
        wrong:
          だらけ: This means “covered in”.
          次第[しだい]: This means “depending on”.
      - choose:
          初心者[しょしんしゃ] <向[む]き の> カメラ を 探[さが]して います。: I am looking for a camera suited to beginners.
        wrong:
          向[む]き に: に leads to a verb, not to the noun カメラ.
          向[む]き を: を cannot link two nouns.
      - spot:
          この 米[こめ] は すし <向[む]き> の 銘柄[めいがら] です。: This rice is a variety suited to sushi.
        error: 向[む]く
        why: After a noun, use the noun form 向[む]き.
      - order:
          ここ は <家族[かぞく] / 向[む]き / の / 部屋[へや] です>。: This is a flat suited to families.
  te-touzen:
    means: it is only natural that | sudah sewajarnya | တာ သဘာဝကျတယ်
    formation: て-form + 当然[とうぜん] だ
    explain: Says that, given the circumstances, a result is natural or deserved. Adjectives use くて or で. In conversation, て 当[あ]たり前[まえ] だ means the same.
    mistake:
      wrong: 客[きゃく] が 怒[おこ]り 当然[とうぜん] だ。
      right: 客[きゃく] が 怒[おこ]って 当然[とうぜん] だ。
      why: The て-form is needed, not the verb stem.
    neighbour:
      〜はず だ: はず predicts what is probably so; て 当然[とうぜん] judges that it is reasonable.
    examples:
      - 欠陥[けっかん] が あった のだ から、 返金[へんきん]され<て 当然[とうぜん] だ>。: It was defective, so a refund is only right.
      - この 値段[ねだん] なら、 すぐ 売[う]り切[き]れ<て 当然[とうぜん] だ>。: At this price, it is only natural that it sells out at once.
      - 問屋[とんや] は 小売[こうり] の 店[みせ] より 安[やす]く<て 当然[とうぜん] です>。: It is only natural that a wholesaler is cheaper than a retail shop.
    exercises:
      - choose:
          あんな 態度[たいど] では、 クレーム が <来[き]て> 当然[とうぜん] だ。: With that attitude, it is only natural that complaints come.
        wrong:
          来[こ]なくて: This says that it is natural for none to come.
          来[く]れば: The pattern uses the て-form.
      - choose:
          初[はじ]めて な のだ から、 <下手[へた] で> 当然[とうぜん] です。: It is your first time, so it is only natural to be bad at it.
        wrong:
          下手[へた] な: The て-form of a な-adjective is で.
          下手[へた] に: に makes an adverb.
      - type:
          ブランド の バッグ は <高[たか]くて> 当然[とうぜん] だ。: It is only natural that designer bags are expensive.
        from: 高[たか]い
        why: An い-adjective changes い to くて.
      - order:
          壊[こわ]した 人[ひと] が <修理代[しゅうりだい] を / 払[はら]って / 当然[とうぜん] / だ>。: It is only right that the person who broke it pays for the repair.
passages:
  review:
    title: One star, then four | Satu bintang, lalu empat | ကြယ်တစ်ပွင့်မှ လေးပွင့်သို့
    lines:
      - ¶ 先月[せんげつ]、 この 店[みせ] の 通販[つうはん] で 炊飯器[すいはんき] を 購入[こうにゅう]しました。: Last month I bought a rice cooker from this shop online.
      - 一人暮[ひとりぐ]らし 向[む]き の 大[おお]きさ で、 値段[ねだん] も 良心的[りょうしんてき] だった から です。: Its size suited someone living alone, and the price was fair.
      - ところが、 包[つつ]み を 開[あ]けて みる と、 ふた が 閉[し]まりません。: But when I opened the parcel, the lid would not shut.
      - 電話[でんわ] を して も、 担当者[たんとうしゃ] は 「使[つか]い方[かた] の 問題[もんだい] だ」 と 言[い]い張[は]り、 取[と]り合[あ]って くれませんでした。: When I phoned, the person in charge insisted that it was how I was using it, and would not take me seriously.
      - 忙[いそが]しい に して も、 実物[じつぶつ] も 見[み]ず に 客[きゃく] の せい に する とは、 無礼[ぶれい] にも ほど が あります。: Even granting that they were busy, blaming the customer without seeing the thing is outrageously rude.
      - 私[わたし] は その 日[ひ]、 口[くち]コミ に 星[ほし] を 一[ひと]つ だけ つけました。: That day I gave just one star in my review.
      - ¶ 二日[ふつか] 後[ご]、 店長[てんちょう] が 新[あたら]しい 商品[しょうひん] を 持[も]って、 うち まで 来[き]ました。: Two days later the manager came to my home with a new one.
      - 欠陥[けっかん] が あれば 交換[こうかん]されて 当然[とうぜん] です から、 それ だけ なら 評価[ひょうか] は 変[か]えなかった でしょう。: A defective item should naturally be exchanged, so that alone would not have changed my rating.
      - しかし 店長[てんちょう] は、 同[おな]じ 商品[しょうひん] を 買[か]った 顧客[こきゃく] 全員[ぜんいん] に 連絡[れんらく]し、 問題[もんだい] が ない か 確[たし]かめて いる と 言[い]う のです。: But he told me that he was contacting every customer who had bought the same item to check for problems.
      - 文句[もんく] を 言[い]わなかった 人[ひと] の こと まで 考[かんが]える 対応[たいおう] に、 私[わたし] は 誠意[せいい] を 感[かん]じました。: I felt the sincerity of a response that thought even of those who had not complained.
      - ¶ そこで、 星[ほし] を 四[よっ]つ に 直[なお]します。: So I am changing it to four stars.
      - 五[いつ]つ に しない の は、 口[くち]コミ に 書[か]かれる まで 店[みせ] が 動[うご]かなかった から です。: It is not five because the shop did nothing until it was written up in a review.
      - 次[つぎ] は、 最初[さいしょ] の 電話[でんわ] で 客[きゃく] の 声[こえ] に 応[こた]えて ほしい と 思[おも]います。: Next time, I hope they respond to the customer at the first phone call.
    questions:
      - ask: 「私[わたし]」 が 星[ほし] を 一[ひと]つ に した 一番[いちばん] の 理由[りゆう] は 何[なん] です か。
        right: 商品[しょうひん] を 調[しら]べず に、 客[きゃく] が 悪[わる]い と 言[い]われた から
        wrong:
          - 何度[なんど] 電話[でんわ] を して も、 誰[だれ] も 出[で]なかった から
          - 届[とど]いた 商品[しょうひん] が、 写真[しゃしん] より 小[ちい]さかった から
          - 交換[こうかん] には お金[かね] が かかる と 言[い]われた から
        evidence: 5
      - ask: 「私[わたし]」 が 評価[ひょうか] を 上[あ]げた の は なぜ です か。
        right: 店[みせ] が ほか の 客[きゃく] にも 確認[かくにん]して いた から
        wrong:
          - 店[みせ] が 新[あたら]しい 商品[しょうひん] と 交換[こうかん]した から
          - 店[みせ] が 代金[だいきん] を 全部[ぜんぶ] 返金[へんきん]した から
          - 電話[でんわ] の 担当者[たんとうしゃ] が 謝[あやま]り に 来[き]た から
        evidence: 9
dialogues:
  short-order:
    title: Ten lunches short | Kurang sepuluh kotak | ထမင်းဘူး ဆယ်ဘူး လိုနေတယ်
    scene: phone
    lines:
      - (mori) さくらホーム の 森[もり] です。 お 弁当[べんとう] を 三十[さんじゅう] 頼[たの]んだ のに、 二十[にじゅう] しか 届[とど]いて いません。: This is Mori at Sakura Home. We ordered thirty bentos, but only twenty have come.
      - (min) 申[もう]し訳[わけ] ございません。 こちら の 手違[てちが]い です。 足[た]りない 分[ぶん] は、 すぐ に 返金[へんきん] いたします。: I am very sorry. The mix-up is ours. We will refund the missing ones at once.
      - (mori) お金[かね] を 返[かえ]して 終[お]わり に されて は 困[こま]ります。 十二時[じゅうにじ] から 家族[かぞく] の 方[かた] との 食事[しょくじ] な んです。: I can't have you just returning the money and leaving it there. We have a meal with the families at twelve.
      - (min) しかられて 当然[とうぜん] です。 魚[さかな] は 売[う]り切[き]れました が、 肉[にく] の 弁当[べんとう] なら 三十分[さんじゅっぷん] で お 届[とど]け できます。: We deserve the scolding. The fish has sold out, but I can deliver meat bentos in thirty minutes.
      - (mori) 間[ま]に合[あ]う に して も、 お 肉[にく] は お年寄[としよ]り 向[む]き じゃない でしょう。: Even if they come in time, meat does not suit elderly people, does it?
      - (min) では、 先[さき] に 届[とど]いた 魚[さかな] を お年寄[としよ]り に、 肉[にく] を ご 家族[かぞく] に お 出[だ]し いただけません か。: Then could you serve the fish that has arrived to the residents, and the meat to the families?
      - (mori) それ なら 大丈夫[だいじょうぶ] ね。 くれぐれも 遅[おく]れない ように お願[ねが]いします。: That will work. Please be sure not to be late.
      - (min) はい。 サービス で 和菓子[わがし] も お 持[も]ち します。: Certainly. I will bring some sweets too, on the house.
      - (mori) あら。 それ は 三十[さんじゅう]、 ちゃんと 数[かぞ]えて ね。: Oh my. Do count out thirty of those properly.
    questions:
      - ask: 男[おとこ]の人[ひと] は この 後[あと]、 何[なに] を 届[とど]けます か。
        right: 肉[にく] の 弁当[べんとう] と 和菓子[わがし]
        wrong:
          - 魚[さかな] の 弁当[べんとう] と 和菓子[わがし]
          - 肉[にく] の 弁当[べんとう] と 魚[さかな] の 弁当[べんとう]
          - 足[た]りない 分[ぶん] の お金[かね] と 和菓子[わがし]
        evidence: 8
      - ask: 女[おんな]の人[ひと] は、 肉[にく] の 弁当[べんとう] について 何[なに] を 心配[しんぱい]しました か。
        right: お年寄[としよ]り に 合[あ]わない こと
        wrong:
          - 値段[ねだん] が 高[たか]く なる こと
          - 家族[かぞく] が 嫌[いや]がる こと
          - すぐ 売[う]り切[き]れる こと
        evidence: 5
checked: 一週間[いっしゅうかん] 六百円[ろっぴゃくえん] 後[あと] 辛[から]すぎて 何[なん] 方[かた] 三十分[さんじゅっぷん]
